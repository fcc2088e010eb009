import { dayOf } from '#domain/dates.js';
import { answerCard, dueCards } from '#domain/vocabulary/schedule.js';
import { useRef, useState } from 'react';
import { haptics } from '../../device/haptics';
import { records } from '../../stores/records';
import { Button, Empty, goBack, Screen, Text, trySaving, useFormat, useT, useToday } from '../../ui';
import { AnswerButtons } from './AnswerButtons';
import { CardFace } from './CardFace';
import { useCards } from './useCards';

function Finished({ next }) {
  const t = useT();
  const format = useFormat();
  const message = next && t('vocabulary.review.next', { day: format.day(dayOf(next.data.dueAt)) });
  return (
    <Screen>
      <Empty icon="checkmark-circle-outline" title={t('vocabulary.review.finished')} message={message}>
        <Button label={t('common.done')} onPress={goBack} />
      </Empty>
    </Screen>
  );
}

export function ReviewScreen({ route }) {
  const t = useT();
  const cards = useCards(route.params?.deck);
  const due = dueCards(cards, useToday());
  const scroll = useRef(null);
  const [turnedId, setTurnedId] = useState(null);
  // A turned card stays in front even when a sync brings one that is due sooner.
  const turned = due.find(({ id }) => id === turnedId);
  const card = turned ?? due[0];
  if (!card) return <Finished next={cards[0]} />;

  const answer = (choice) =>
    trySaving(async () => {
      haptics.tap();
      await records.save({ type: 'card', id: card.id, data: answerCard(card.data, choice, Date.now()) });
      setTurnedId(null);
      scroll.current?.scrollTo({ y: 0, animated: false });
    });

  const footer = turned ? (
    <AnswerButtons card={card.data} onAnswer={answer} />
  ) : (
    <Button large label={t('vocabulary.review.show')} onPress={() => setTurnedId(card.id)} />
  );
  return (
    <Screen footer={footer} scrollRef={scroll}>
      <Text center variant="footnote" tone="secondary">
        {t('vocabulary.review.left', { count: due.length })}
      </Text>
      <CardFace card={card.data} turned={Boolean(turned)} />
    </Screen>
  );
}
