import { EMPTY_DRAFT, losesText } from '#domain/essay/draft.js';
import { draft, useDraft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { confirm, translate } from '../../ui';

const NAME = 'essay';
export const currentDraft = () => draft(NAME).get() ?? EMPTY_DRAFT;

export const useEssayDraft = () => useDraft(NAME, EMPTY_DRAFT)[0];

export const editDraft = (fields) => draft(NAME).set({ ...currentDraft(), ...fields });

/**
 * Puts text in the editor on the student's behalf, asking first if that would overwrite their own. Resolves to whether
 * it did. `fills` counts these, so that the editor can come into view.
 */
export async function fillDraft(fields) {
  const agreed =
    !losesText(currentDraft(), fields, records.list('essayGrade')) ||
    (await confirm({
      title: translate('essay.replace.title'),
      message: translate('essay' in fields ? 'essay.replace.essay' : 'essay.replace.prompt'),
      action: translate('essay.replace.action'),
      cancel: translate('essay.replace.keep'),
      destructive: true,
    }));
  if (agreed) editDraft({ ...fields, fills: (currentDraft().fills ?? 0) + 1 });
  return agreed;
}
