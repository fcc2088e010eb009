import { isAnotherAttempt } from '#domain/essay/attempts.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { toast, translate } from '../../../ui';
import { useAiTask } from '../../ai';
import { currentDraft, editDraft } from '../draft';

// A grade goes to the editor that is in front when it arrives, which may not be the one that asked for it.
let showInFront = null;

function receive({ id, data }, sentAt) {
  const draft = currentDraft();
  const isUnchanged = draft.essay === data.essay;
  if (isUnchanged || isAnotherAttempt(data, draft)) editDraft({ gradeId: id });
  if (isUnchanged && draft.clock?.startedAt <= sentAt) editDraft({ clock: { stoppedAt: sentAt, ...draft.clock } });
  if (isUnchanged && showInFront) showInFront(id);
  else toast(translate('essay.gradedMeanwhile', { score: data.score }));
}

/**
 * The grading `task`, which goes on when the student leaves, and `grade`, which runs it. `show(id)` is called when the grade
 * arrives with this screen in front and its text still in the editor.
 */
export function useGrading(show) {
  const task = useAiTask('essay', { shared: true });
  useFocusEffect(
    useCallback(() => {
      showInFront = show;
      return () => {
        if (showInFront === show) showInFront = null;
      };
    }, [show]),
  );

  async function grade(request, options) {
    Keyboard.dismiss();
    const sentAt = Date.now();
    const answer = await task.run(request, options);
    if (answer?.record) receive(answer.record, sentAt);
  }

  return { task, grade };
}
