import { EMPTY_DRAFT, gradeOfDraft, isGradedBy, requestOf } from '#domain/essay/draft.js';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useRecord, useRecords } from '../../../stores/records';
import { go, IconButton, Page, Screen, useLayout, useT } from '../../../ui';
import { fillDraft, useEssayDraft } from '../draft';
import { gradeLink, HISTORY } from '../links';
import { Panes } from '../Panes';
import { Grade, ReviseButton } from '../result/Grade';
import { Editor } from './Editor';
import { GradeBar } from './GradeBar';
import { RecentGrades } from './RecentGrades';
import { useGrading } from './useGrading';

const LAYOUT_MS = 80;

/** Runs `effect` each time that `count` goes up, once the screen is in front and has been laid out anew. */
function useOnRise(count, effect) {
  const focused = useIsFocused();
  const seen = useRef(count);
  useEffect(() => {
    if (!focused || seen.current === count) return;
    seen.current = count;
    setTimeout(effect, LAYOUT_MS);
  });
}

/** Shows the offer of more credits, which is under the essay, when a grade is refused for want of them. */
function useScrollToOffer(task, scroller) {
  const refused = task.problem?.code === 'quota_exhausted';
  useEffect(() => void (refused && scroller.current?.scrollToEnd()), [refused, scroller]);
}

/** The editor. A tablet shows the result beside it, and a phone opens the result's own screen. */
export function EssayScreen() {
  const t = useT();
  const { wide } = useLayout();
  const draft = useEssayDraft();
  const shown = gradeOfDraft(draft, useRecords('essayGrade'), useRecord(draft.gradeId));
  const request = requestOf(draft, shown);
  const isGraded = Boolean(shown) && isGradedBy(shown.data, request);
  const { task, grade } = useGrading(useCallback((id) => !wide && go(gradeLink(id)), [wide]));
  const scroller = useRef(null);
  useOnRise(draft.fills, () => scroller.current?.scrollTo({ y: 0 }));
  useScrollToOffer(task, scroller);

  const action = (
    <>
      <IconButton
        icon="create-outline"
        label={t('essay.new')}
        disabled={task.busy}
        onPress={() => fillDraft(EMPTY_DRAFT)}
      />
      <IconButton icon="time-outline" label={t('essay.history.title')} onPress={() => go(HISTORY)} />
    </>
  );
  const bar = (
    <GradeBar
      {...{ request, isGraded, task }}
      clock={draft.clock}
      onGrade={grade}
      onSeeResult={wide ? undefined : () => go(gradeLink(shown.id))}
    />
  );
  const editor = (
    <Page footer={bar} scrollRef={scroller}>
      <Editor draft={draft} wordRange={request.wordRange} shown={shown} isGraded={isGraded} />
      {!wide && !draft.essay.trim() && <RecentGrades />}
    </Page>
  );
  const result = shown ? (
    <Page key={shown.id} footer={<ReviseButton grade={shown} kind={isGraded ? 'filled' : 'outlined'} />}>
      <Grade grade={shown} />
    </Page>
  ) : (
    <Page>
      <RecentGrades />
    </Page>
  );

  return (
    <Screen action={action} scroll={false}>
      {wide ? <Panes left={editor} right={result} /> : editor}
    </Screen>
  );
}
