import { toInstant } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { StyleSheet } from 'react-native';
import { records, useRecord } from '../../../stores/records';
import { Button, go, Inline, Text, trySaving, useT } from '../../../ui';
import { startTimer } from '../../timer';
import { Speech } from './Speech';

const STEP_MINUTES = 10;

/** The one small step, and the two ways to take it. Of a list of worries, they take whichever stands first. */
export function Step({ reflection }) {
  const t = useT();
  const { step, stepIsStudy, worries: [worry] = [] } = reflection.data;
  const id = worry ? derivedId('worry', reflection.id, worry) : derivedId('step', reflection.id);
  const kept = useRecord(id);
  if (!step && !worry) return null;

  function keep() {
    const data = { text: worry ?? step, createdAt: toInstant(Date.now()), sourceId: reflection.id };
    return trySaving(() => records.save({ type: 'followUp', id, data: { ...data, fromJournal: true, done: false } }));
  }

  return (
    <Speech>
      {step ? <Text>{step}</Text> : null}
      {worry && (
        <Text bold aria-live="polite">
          {t('journal.reflection.first', { worry })}
        </Text>
      )}
      <Inline wrap style={styles.actions}>
        {/* The step's words stay out of the session, which the PIN does not cover. */}
        {stepIsStudy !== false && (
          <Button
            icon="play"
            label={t('journal.reflection.startTimer', { minutes: STEP_MINUTES })}
            onPress={() => startTimer({ minutes: STEP_MINUTES })}
            style={styles.action}
          />
        )}
        <Button
          kind="outlined"
          icon={kept ? 'checkmark' : 'bookmark-outline'}
          label={t(kept ? 'journal.reflection.kept' : 'journal.reflection.keep')}
          onPress={kept ? () => go('/follow-ups') : keep}
          style={styles.action}
        />
      </Inline>
    </Speech>
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: 4 }, action: { flexGrow: 1 } });
