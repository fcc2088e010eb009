import { dayOf } from '#domain/dates.js';
import { answerCard, dueCards } from '#domain/vocabulary/schedule.js';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { haptics } from '../../device/haptics';
import { records } from '../../stores/records';
import {
  Button,
  Empty,
  goBack,
  IconButton,
  Screen,
  Text,
  trySaving,
  useFormat,
  useLayout,
  useT,
  useToday,
} from '../../ui';
import { AnswerButtons } from './AnswerButtons';
import { CardFace } from './CardFace';
import { useCards } from './useCards';

/** An answer that begins further down the window than this may lie behind the buttons. */
const LOWEST_ANSWER = 0.35;

function Finished({ next, action }) {
  const t = useT();
  const format = useFormat();
  const message = next && t('vocabulary.review.next', { day: format.day(dayOf(next.data.dueAt)) });
  return (
    <Screen action={action}>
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
  const { height } = useWindowDimensions();
  const { cramped } = useLayout();
  // The cards answered here, each as it was before.
  const [answered, setAnswered] = useState([]);
  const [turnedId, setTurnedId] = useState(null);
  // A turned card stays in front even when a sync brings one that is due sooner.
  const turned = due.find(({ id }) => id === turnedId);
  const card = turned ?? due[0];

  const undo = () =>
    trySaving(async () => {
      const { id, data } = answered.at(-1);
      if (records.get(id)) await records.save({ type: 'card', id, data: pick(data, 'ease', 'intervalDays', 'dueAt') });
      setAnswered(answered.slice(0, -1));
      setTurnedId(id);
    });
  const action = answered.length > 0 && (
    <IconButton icon="arrow-undo-outline" label={t('vocabulary.review.undo')} onPress={undo} />
  );
  if (!card) return <Finished next={cards[0]} action={action} />;

  function bringIntoView({ nativeEvent: { layout } }) {
    if (cramped || layout.y > height * LOWEST_ANSWER) scroll.current?.scrollTo({ y: layout.y, animated: false });
  }

  const answer = (choice) =>
    trySaving(async () => {
      haptics.tap();
      await records.save({ type: 'card', id: card.id, data: answerCard(card.data, choice, Date.now()) });
      setAnswered([...answered, card]);
      setTurnedId(null);
      scroll.current?.scrollTo({ y: 0, animated: false });
    });

  const footer = turned ? (
    <AnswerButtons card={card.data} onAnswer={answer} />
  ) : (
    <Button large label={t('vocabulary.review.show')} onPress={() => setTurnedId(card.id)} />
  );
  return (
    <Screen action={action} footer={footer} scrollRef={scroll}>
      <Text center variant="footnote" tone="secondary">
        {t('vocabulary.review.left', { count: due.length })}
      </Text>
      <CardFace card={card.data} turned={Boolean(turned)} onBackLayout={bringIntoView} />
    </Screen>
  );
}
