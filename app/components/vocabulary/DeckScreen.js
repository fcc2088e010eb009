import { dueCards, USUAL_NEW_PER_DAY } from '#domain/vocabulary/schedule.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useRecord } from '../../stores/records';
import {
  Button,
  ButtonRow,
  Empty,
  go,
  IconButton,
  List,
  Grouped,
  Row,
  Screen,
  Section,
  Stack,
  useT,
  useToday,
} from '../../ui';
import { RejectedMark } from '../sync';
import { Gone } from './Gone';
import { useCards } from './useCards';

export function DeckScreen({ route }) {
  const t = useT();
  const { deckId } = route.params;
  const deck = useRecord(deckId);
  const cards = useCards(deckId);
  const byTerm = useMemo(() => sortBy(cards, ({ data }) => data.term.toLowerCase()), [cards]);
  const due = dueCards(cards, useToday()).length;
  const waiting = cards.filter(({ waits }) => waits).length;
  const open = (path) => () => go(`/vocabulary/${deckId}/${path}`);
  if (deck?.type !== 'deck') return <Gone />;

  const header = (
    <Stack style={{ marginBottom: 20 }}>
      {due > 0 && (
        <Button
          label={t('vocabulary.reviewDue', { count: due })}
          onPress={() => go(`/vocabulary/review?deck=${deckId}`)}
        />
      )}
      <ButtonRow>
        <Button kind={due ? 'outlined' : 'filled'} label={t('vocabulary.card.add')} onPress={open('cards/new')} />
        <Button kind="outlined" label={t('vocabulary.paste.title')} onPress={open('paste')} />
      </ButtonRow>
      {waiting > 0 && (
        <Section>
          <Row
            title={t('vocabulary.newPerDay.waiting', { count: waiting })}
            value={t('vocabulary.newPerDay.pace', { count: deck.data.newPerDay ?? USUAL_NEW_PER_DAY })}
            to={`/vocabulary/${deckId}/edit`}
          />
        </Section>
      )}
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      title={deck.data.name}
      action={<IconButton icon="create-outline" label={t('vocabulary.deck.edit')} onPress={open('edit')} />}
    >
      <List
        data={byTerm}
        ListHeaderComponent={header}
        ListEmptyComponent={<Empty title={t('vocabulary.noCards')} message={t('vocabulary.noCardsHint')} />}
        renderItem={({ item: card, index }) => (
          <Grouped first={index === 0} last={index === byTerm.length - 1}>
            <Row
              title={card.data.term}
              detail={card.data.meaning}
              lines={2}
              to={`/vocabulary/${deckId}/cards/${card.id}`}
            >
              <RejectedMark record={card} />
            </Row>
          </Grouped>
        )}
      />
    </Screen>
  );
}
