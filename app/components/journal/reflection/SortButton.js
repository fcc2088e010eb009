import { reflectionRequestFor } from '#domain/journal/thread.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { records } from '../../../stores/records';
import { Button, Stack, Text, useT } from '../../../ui';
import { AiButton, QuotaBanner, useAiTask } from '../../ai';
import { noteAnswer, saidOk } from '../../help';
import { Speech } from './Speech';
import { consent, ConsentSheet } from './Consent';

/** "Help me sort this". It stays mounted while it is not `shown`, so that a request outlives a look at another entry. */
export function SortButton({ entry, reflection, shown, worrying, onCrisis }) {
  const t = useT();
  // After an undone delete, the server must hear of the entry again before it will reflect on it.
  const task = useAiTask('reflect', { syncFirst: true });
  const [asking, setAsking] = useState(false);
  const [asked, setAsked] = useState(null);
  const { text, replyTo } = entry.data;
  if (!shown && !task.busy && !task.problem) return null;

  const label = t(reflection || replyTo ? 'journal.reflection.again' : 'journal.reflection.sort');
  // The device answers this one itself: offline, with no credits, and without sending anything.
  if (worrying) return <Button kind="outlined" label={label} onPress={() => onCrisis(text)} style={styles.offer} />;

  async function reflect() {
    setAsking(false);
    setAsked({ text });
    const answer = await task.run({ ...reflectionRequestFor(entry, records.get, reflection), saidOk: saidOk(text) });
    noteAnswer(text, answer?.result);
    if (answer?.result.crisis) onCrisis(text);
    else if (answer && !answer.record) setAsked({ text, summary: answer.result.summary });
  }

  // To a language in which it cannot write, the companion only says so, and nothing is stored.
  const apology = task.problem?.code === 'unsupported_language' ? task.problem.message : asked?.summary;
  if (apology && asked?.text === text) {
    return (
      <Speech role="status">
        <Text>{apology}</Text>
      </Speech>
    );
  }

  return (
    <Stack gap={6} style={styles.offer}>
      <AiButton
        task={task}
        kind="outlined"
        label={label}
        busyLabel={t('journal.reflection.reading')}
        onPress={() => (consent.get() ? reflect() : setAsking(true))}
      />
      <QuotaBanner afterRefusalOf={task} />
      {asking && <ConsentSheet onAgree={reflect} onClose={() => setAsking(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ offer: { width: '100%', maxWidth: 420, alignSelf: 'flex-end' } });
