import { dueCards } from '#domain/vocabulary/schedule.js';
import countBy from 'lodash/countBy.js';
import { useRecords } from '../../stores/records';
import { Button, Empty, go, IconButton, Row, Screen, Section, useT, useToday } from '../../ui';
import { useCards } from './useCards';

const add = () => go('/vocabulary/new');

export function DecksScreen() {
  const t = useT();
  const decks = [...useRecords('deck')].sort((a, b) => a.data.name.localeCompare(b.data.name));
  const cards = useCards();
  const due = dueCards(cards, useToday());
  const [sizes, dueCounts] = [cards, due].map((list) => countBy(list, ({ data }) => data.deckId));

  if (!decks.length) {
    return (
      <Screen refreshes>
        <Empty icon="albums-outline" title={t('vocabulary.empty')} message={t('vocabulary.emptyHint')}>
          <Button label={t('vocabulary.deck.new')} onPress={add} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen refreshes action={<IconButton icon="add" size={28} label={t('vocabulary.deck.new')} onPress={add} />}>
      {due.length > 0 && (
        <Button label={t('vocabulary.reviewDue', { count: due.length })} onPress={() => go('/vocabulary/review')} />
      )}
      <Section title={t('vocabulary.decks')}>
        {decks.map(({ id, data }) => (
          <Row
            key={id}
            title={data.name}
            detail={`${data.language} · ${t('vocabulary.cards', { count: sizes[id] ?? 0 })}`}
            value={dueCounts[id] && t('vocabulary.due', { count: dueCounts[id] })}
            to={`/vocabulary/${id}`}
          />
        ))}
      </Section>
    </Screen>
  );
}
