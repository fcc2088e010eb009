import { dayOf } from '#domain/dates.js';
import { chooseGreeting, ofTheDay } from '#domain/journal/greeting.js';
import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../stores/account';
import { useRecord, useRecords } from '../../stores/records';
import { go, RADIUS, Tap, Text, useLayout, useT } from '../../ui';
import { Companion } from './Companion';
import { useCompanionName } from './useCompanionName';

/** The companion's hello on Home. It reads sessions and never the journal, so it needs no PIN. */
export function Greeting() {
  const t = useT();
  const { cramped } = useLayout();
  const name = useCompanionName();
  const user = useUser()?.displayName;
  const [, redraw] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const interval = setInterval(redraw, 60_000);
    return () => clearInterval(interval);
  }, []);

  const now = Date.now();
  const { part, topic, pose, subjectId } = chooseGreeting(useRecords('session'), now);
  const subject = useRecord(subjectId)?.data.name;
  const lines = `companion.lines.${topic === 'recent' && !subject ? 'welcome' : topic}`;
  const line = t(`${lines}.${ofTheDay(Object.keys(t(lines)), dayOf(now))}`, { name, subject });
  const hello = t(`companion.hello.${part}`);

  return (
    <Tap onPress={() => go('/companion')} style={[styles.greeting, !cramped && styles.across]}>
      <View style={styles.companion}>
        <Companion pose={pose} size={80} />
        <Text bold center variant="footnote" tone="secondary">
          {name}
        </Text>
      </View>
      <View style={[styles.words, !cramped && styles.beside]}>
        <Text variant="title">{user ? t('companion.helloUser', { hello, user }) : hello}</Text>
        <Text variant="callout" tone="secondary">
          {line}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // The space at the end of a full line may hang over the edge.
  greeting: { gap: 12, overflow: 'visible', borderRadius: RADIUS.card },
  across: { flexDirection: 'row', alignItems: 'center' },
  companion: { alignSelf: 'flex-start', alignItems: 'center', maxWidth: '45%' },
  words: { gap: 2 },
  beside: { flex: 1 },
});
