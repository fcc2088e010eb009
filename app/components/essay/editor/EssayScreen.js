import { EMPTY_DRAFT } from '#domain/essay/draft.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useRecord } from '../../../stores/records';
import { go, GUTTER, IconButton, Screen, useLayout, useT } from '../../../ui';
import { useAiTask } from '../../ai';
import { editDraft, fillDraft, useEssayDraft } from '../draft';
import { HISTORY } from '../links';
import { Pane, Panes } from '../Panes';
import { Grade } from '../result/Grade';
import { Editor } from './Editor';
import { RecentGrades } from './RecentGrades';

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

export function EssayScreen() {
  const t = useT();
  const { wide } = useLayout();
  const draft = useEssayDraft();
  const shown = useRecord(draft.gradeId);
  const task = useAiTask('essay');
  const [arrivals, setArrivals] = useState(0);
  const scroller = useRef(null);
  const editorHeight = useRef(0);

  useOnRise(draft.fills, () => scroller.current?.scrollTo({ y: 0 }));
  useOnRise(arrivals, () => !wide && scroller.current?.scrollTo({ y: editorHeight.current + GUTTER }));

  async function grade(request) {
    const answer = await task.run(request);
    if (!answer?.record) return;
    editDraft({ gradeId: answer.record.id });
    setArrivals((count) => count + 1);
  }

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
  const editor = <Editor draft={draft} shown={shown} task={task} onGrade={grade} />;
  const result = shown ? <Grade key={shown.id} grade={shown} /> : <RecentGrades />;

  return wide ? (
    <Screen action={action} scroll={false}>
      <Panes left={<Pane ref={scroller}>{editor}</Pane>} right={<Pane key={shown?.id}>{result}</Pane>} />
    </Screen>
  ) : (
    <Screen action={action} scrollRef={scroller}>
      <View onLayout={({ nativeEvent }) => (editorHeight.current = nativeEvent.layout.height)}>{editor}</View>
      {result}
    </Screen>
  );
}
