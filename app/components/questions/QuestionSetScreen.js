import isEqual from 'lodash/isEqual.js';
import { Fragment, useRef } from 'react';
import { useDraft } from '../../stores/drafts';
import { records, useRecord } from '../../stores/records';
import { Button, Empty, goBack, IconButton, Notice, Screen, toast, trySaving, useT } from '../../ui';
import { AiFootnote } from '../ai';
import { Material } from './Material';
import { Question } from './Question';

const materialOf = (item) => ({ texts: item?.texts, chart: item?.chart });

function QuestionSet({ set }) {
  const t = useT();
  const scroll = useRef(null);
  const [chosen, setChosen] = useDraft(`questions/${set.id}`, {});
  const { subject, items, engine } = set.data;
  const right = items.filter(({ answer }, at) => chosen[at] === answer).length;

  const remove = () =>
    trySaving(async () => {
      const undo = await records.remove(set.id);
      setChosen(null);
      goBack();
      toast(t('questions.deleted'), { undo });
    });

  function startOver() {
    setChosen(null);
    scroll.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={subject}
      scrollRef={scroll}
      action={<IconButton icon="trash-outline" label={t('questions.delete')} onPress={remove} />}
    >
      {items.map((item, at) => (
        <Fragment key={at}>
          {!isEqual(materialOf(item), materialOf(items[at - 1])) && <Material {...materialOf(item)} />}
          <Question
            title={t('questions.numbered', { number: at + 1, total: items.length })}
            item={item}
            chosen={chosen[at]}
            onChoose={(option) => setChosen({ ...chosen, [at]: option })}
          />
        </Fragment>
      ))}
      {items.every((_, at) => at in chosen) && (
        <Notice title={t('questions.score', { right, total: items.length })}>
          <Button kind="outlined" label={t('questions.startOver')} onPress={startOver} />
        </Notice>
      )}
      <AiFootnote engine={engine} />
    </Screen>
  );
}

export function QuestionSetScreen({ route }) {
  const t = useT();
  const set = useRecord(route.params.id);
  if (set?.type === 'questionSet') return <QuestionSet set={set} />;
  return (
    <Screen>
      <Empty icon="help-circle-outline" title={t('questions.gone')} />
    </Screen>
  );
}
