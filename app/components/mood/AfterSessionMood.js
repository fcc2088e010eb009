import { derivedId } from '#domain/ids.js';
import { newEntry } from '#domain/journal/entries.js';
import { useState } from 'react';
import { records } from '../../stores/records';
import { Stack, Text, trySaving, useT } from '../../ui';
import { MoodPicker } from './MoodPicker';

/** One tap writes a journal entry, and another changes it. It shows only what was tapped here, so it needs no PIN. */
export function AfterSessionMood({ sessionId }) {
  const t = useT();
  const [picked, setPicked] = useState(null);
  const id = derivedId('mood after session', sessionId);
  const value = picked?.id === id ? picked.mood : null;

  async function pick(mood) {
    if (!mood) return;
    const data = records.get(id) ? { mood } : newEntry({ mood, sessionId }, Date.now());
    if (await trySaving(() => records.save({ type: 'mood', id, data }))) setPicked({ id, mood });
  }

  return (
    <Stack gap={6}>
      <Text center aria-live="polite" variant="callout" tone="secondary">
        {t(value ? 'mood.noted' : 'mood.afterSession')}
      </Text>
      <MoodPicker label={t('mood.afterSession')} value={value} onChange={pick} />
    </Stack>
  );
}
