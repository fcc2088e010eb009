import { dayOf } from '#domain/dates.js';
import { chooseGreeting, ofTheDay } from '#domain/journal/greeting.js';
import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../stores/account';
import { useRecord, useRecords } from '../../stores/records';
import { go, RADIUS, Tap, Text, useLayout, useT } from '../../ui';
import { LiveCompanion, useCompanionReply } from './LiveCompanion';
import { useCompanionName } from './useCompanionName';

/** The companion's hello on Home. It reads sessions and never the journal, so it needs no PIN. */
export function Greeting() {
  const t = useT();
  const { cramped } = useLayout();
  const name = useCompanionName();
  const user = useUser()?.displayName;
  const { reply, next, clear } = useCompanionReply();
  const [, redraw] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const interval = setInterval(redraw, 60_000);
    return () => clearInterval(interval);
  }, []);

  const now = Date.now();
  const { part, topic, pose, subjectId } = chooseGreeting(useRecords('session'), now);
  // What it said to a tap gives way to the next thing that it has to say.
  useEffect(() => clear, [topic, part, clear]);
  const subject = useRecord(subjectId)?.data.name;
  const lines = `companion.lines.${topic === 'recent' && !subject ? 'welcome' : topic}`;
  const line = t(`${lines}.${ofTheDay(Object.keys(t(lines)), dayOf(now))}`, { name, subject });
  const hello = t(`companion.hello.${part}`);

  return (
    <View style={[styles.greeting, !cramped && styles.across]}>
      <View style={styles.companion}>
        <LiveCompanion pose={reply?.pose ?? pose} size={80} onPress={next} />
        <Text bold center variant="footnote" tone="secondary">
          {name}
        </Text>
      </View>
      <Tap onPress={() => go('/companion')} style={[styles.words, !cramped && styles.beside]}>
        <Text variant="title">{user ? t('companion.helloUser', { hello, user }) : hello}</Text>
        <Text aria-live="polite" variant="callout" tone="secondary">
          {reply?.line ?? line}
        </Text>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 12 },
  across: { flexDirection: 'row', alignItems: 'center' },
  companion: { alignSelf: 'flex-start', alignItems: 'center', maxWidth: '45%' },
  // The space at the end of a full line may hang over the edge.
  words: { gap: 2, overflow: 'visible', borderRadius: RADIUS.button },
  beside: { flex: 1 },
});
