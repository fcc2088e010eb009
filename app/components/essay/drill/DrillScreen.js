import { DRILL_LENGTH, drillSentences } from '#domain/essay/drill.js';
import { useState } from 'react';
import { draft } from '../../../stores/drafts';
import { records, useRecords } from '../../../stores/records';
import { Button, ButtonRow, Card, Empty, go, goBack, Screen, Stack, useT } from '../../../ui';
import { choicesOf } from '../actions';
import { EDITOR } from '../links';
import { SentenceChange } from '../marks';
import { Question } from './Question';

const MOST_REMEMBERED = 200;

/** The ids of the sentences mended on this device, oldest first, so that the next drill asks others. */
const practised = draft('essayDrill');

const markPractised = (id) =>
  practised.set([...(practised.get() ?? []).filter((other) => other !== id), id].slice(-MOST_REMEMBERED));

const nextSentences = () =>
  drillSentences(records.list('essayGrade'), choicesOf, practised.get()).slice(0, DRILL_LENGTH);

function Finished({ sentences, mended, onAgain }) {
  const t = useT();
  const footer = (
    <ButtonRow inline>
      <Button kind="outlined" label={t('essay.drill.again')} onPress={onAgain} />
      <Button label={t('essay.drill.done')} onPress={goBack} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <Empty
        icon="checkmark-circle-outline"
        title={t('essay.drill.finished')}
        message={t(mended < sentences.length ? 'essay.drill.someReturn' : 'essay.drill.allMended')}
      />
      <Stack>
        {sentences.map((sentence) => (
          <Card key={sentence.id}>
            <SentenceChange {...sentence} />
          </Card>
        ))}
      </Stack>
    </Screen>
  );
}

/** A few of the student's own sentences to mend. A sync does not change the questions under way. */
function Drill({ first }) {
  const [sentences, setSentences] = useState(first);
  const [answers, setAnswers] = useState([]);
  const sentence = sentences[answers.length];

  function again() {
    setSentences(nextSentences());
    setAnswers([]);
  }

  function answer(mended) {
    if (mended) markPractised(sentence.id);
    setAnswers([...answers, mended]);
  }

  return sentence ? (
    <Question key={sentence.id} sentence={sentence} number={answers.length + 1} of={sentences.length} onNext={answer} />
  ) : (
    <Finished sentences={sentences} mended={answers.filter(Boolean).length} onAgain={again} />
  );
}

export function DrillScreen() {
  const t = useT();
  // The grades may still be on their way to this device.
  useRecords('essayGrade');
  const sentences = nextSentences();
  if (sentences.length) return <Drill first={sentences} />;
  return (
    <Screen>
      <Empty icon="repeat-outline" title={t('essay.drill.empty')} message={t('essay.drill.emptyWhy')}>
        <Button label={t('essay.history.write')} onPress={() => go(EDITOR)} />
      </Empty>
    </Screen>
  );
}
