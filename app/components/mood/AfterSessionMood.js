import { derivedId } from '#domain/ids.js';
import { newEntry } from '#domain/journal/entries.js';
import noop from 'lodash/noop.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { accountValue } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { records } from '../../stores/records';
import { Card, IconButton, Inline, Text, trySaving, useT } from '../../ui';
import { MoodPicker } from './MoodPicker';

/** Long enough to mend a slip of the thumb. */
const LINGER_MS = 3000;

const lastDismissed = accountValue('mood-dismissed', null);

function Question({ sessionId }) {
  const t = useT();
  const [picked, setPicked] = useState(null);
  const dismissed = useDeviceValue(lastDismissed) === sessionId;
  const id = derivedId('mood after session', sessionId);

  useEffect(() => {
    if (!picked) return;
    const timeout = setTimeout(() => setPicked(null), LINGER_MS);
    return () => clearTimeout(timeout);
  }, [picked]);

  if (dismissed || (records.knows(id) && !picked)) return null;

  async function pick(mood) {
    if (!mood) return;
    setPicked(mood);
    const data = records.get(id) ? { mood } : newEntry({ mood, sessionId }, Date.now());
    if (!(await trySaving(() => records.save({ type: 'mood', id, data })))) setPicked(null);
  }

  return (
    <Card style={styles.card}>
      <Inline spread style={styles.top}>
        <Text aria-live="polite" variant="headline">
          {t(picked ? 'mood.noted' : 'mood.afterSession')}
        </Text>
        <IconButton
          icon="close"
          size={20}
          tone="secondary"
          label={t('mood.skip')}
          onPress={() => lastDismissed.set(sessionId).catch(noop)}
        />
      </Inline>
      <MoodPicker label={t('mood.afterSession')} value={picked} onChange={pick} />
    </Card>
  );
}

/** One tap writes a journal entry. The card then goes away, so it never shows what the PIN covers. */
export const AfterSessionMood = ({ sessionId }) => <Question key={sessionId} sessionId={sessionId} />;

const styles = StyleSheet.create({
  card: { padding: 8, paddingTop: 4, gap: 0 },
  top: { paddingLeft: 8 },
});
