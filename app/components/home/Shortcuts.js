import { dueCards } from '#domain/vocabulary/schedule.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { go, Icon, Inline, RADIUS, Row, Section, Tap, Text, useColors, useLayout, useT, useToday } from '../../ui';
import { useCards } from '../vocabulary';

const MOST_COUNTED = 99;

function Tile({ icon, title, detail, count, to }) {
  const colors = useColors();
  return (
    <Tap
      label={detail ? `${title}, ${detail}` : title}
      onPress={() => go(to)}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <Inline gap={4}>
        <Icon name={icon} size={22} />
        {count > 0 && (
          <View style={[styles.count, { backgroundColor: colors.tint }]}>
            <Text bold tabular variant="footnote" tone="primary">
              {count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count)}
            </Text>
          </View>
        )}
      </Inline>
      <Text center variant="footnote">
        {title}
      </Text>
    </Tap>
  );
}

/** The places that Home leads to, on one line, with the number of cards that are due. */
export function Shortcuts() {
  const t = useT();
  const { cramped } = useLayout();
  const [cards, today] = [useCards(), useToday()];
  const count = useMemo(() => dueCards(cards, today).length, [cards, today]);
  const places = [
    { icon: 'library-outline', title: t('books.shelf'), to: '/books' },
    {
      icon: 'albums-outline',
      title: t('home.vocabulary'),
      to: '/vocabulary',
      count,
      detail: count ? t('home.due', { count }) : '',
    },
    { icon: 'flag-outline', title: t('home.plans'), to: '/plans' },
    { icon: 'moon-outline', title: t('home.review'), to: '/review' },
  ];
  if (cramped) {
    return (
      <Section>
        {places.map(({ count: _, ...place }) => (
          <Row key={place.to} {...place} />
        ))}
      </Section>
    );
  }
  return (
    <Inline wrap style={styles.tiles}>
      {places.map((place) => (
        <Tile key={place.to} {...place} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderRadius: RADIUS.group,
  },
  count: { paddingHorizontal: 6, borderRadius: 9 },
});
