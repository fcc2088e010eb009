import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useSyncStatus } from '../../api/sync';
import { accountValue } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { Button, ButtonRow, Card, Chip, Inline, Text, trySaving, useT } from '../../ui';
import { NewSubjectSheet } from './NewSubjectSheet';
import { ensureSubject, useSubjects } from './useSubjects';

const SUGGESTIONS = ['reading', 'english', 'math', 'science', 'history', 'japanese', 'toeic'];

const skipped = accountValue('subjectSetUpSkipped', false);

/** The first launch's offer. It goes once there is a subject, or the student has said not now. */
export function SubjectSetUp() {
  const t = useT();
  const [picked, setPicked] = useState([]);
  const [adding, setAdding] = useState(false);
  const hasSubjects = useSubjects().all.length > 0;
  const mayHaveSome = useSyncStatus(({ hasPulled, running }) => running && !hasPulled);
  if (useDeviceValue(skipped) || hasSubjects || mayHaveSome) return null;

  async function add() {
    for (const name of picked) await trySaving(() => ensureSubject(name));
  }

  return (
    <Card tinted>
      <Text heading variant="headline">
        {t('subjects.setUp.title')}
      </Text>
      <Text variant="callout">{t('subjects.setUp.message')}</Text>
      <Inline wrap>
        {SUGGESTIONS.map((key) => t(`subjects.suggestions.${key}`)).map((name) => (
          <Chip
            key={name}
            label={name}
            checked={picked.includes(name)}
            onPress={() => setPicked(xor(picked, [name]))}
          />
        ))}
        <Chip icon="add" label={t('subjects.setUp.other')} onPress={() => setAdding(true)} />
      </Inline>
      <ButtonRow>
        <Button kind="outlined" label={t('subjects.setUp.skip')} onPress={() => trySaving(() => skipped.set(true))} />
        <Button label={t('subjects.setUp.add')} disabled={!picked.length} onPress={add} />
      </ButtonRow>
      {adding && <NewSubjectSheet onAdded={add} onClose={() => setAdding(false)} />}
    </Card>
  );
}
