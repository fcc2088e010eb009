import { parseMinutes } from '#domain/numbers.js';
import { earlierSchema, addFiveMinutes, keptStudying, startedEarlier } from '#domain/timer/timer.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTimer } from '../../stores/timer';
import { Button, ButtonRow, Chip, Inline, Sheet, useForm, useFormat, useT } from '../../ui';
import { BookPicker } from '../books';
import { DurationField, usualBookId } from '../sessions';
import { SubjectDot, SubjectPicker, useSubjects } from '../subjects';
import { act } from './actions';

function EarlierSheet({ onClose }) {
  const t = useT();
  const form = useForm({
    initialValues: { minutes: '10' },
    schema: earlierSchema,
    toData: ({ minutes }) => ({ minutes: parseMinutes(minutes) }),
    onSubmit: ({ minutes }) => act((timer) => startedEarlier(timer, minutes)).then(onClose),
  });
  return (
    <Sheet title={t('timer.earlier')} onClose={onClose}>
      <DurationField label={t('timer.minutesEarlier')} onSubmit={form.submit} {...form.field('minutes')} />
      <ButtonRow>
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.add')} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}

/** What can be changed while the timer runs. */
export function Adjustments({ timer: { mode, subjectId, limitMs }, book }) {
  const t = useT();
  const format = useFormat();
  const subject = useSubjects().of(subjectId);
  const studying = [subject.name, book?.title].filter(Boolean).join(' · ');
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const minutesOnBreak = useTimer(({ status, phaseMs }) => (status === 'break' ? Math.floor(phaseMs / 60_000) : 0));

  function choose(fields) {
    close();
    act((timer) => ({ ...timer, ...fields }));
  }

  const pickSubject = (id) => (id === subjectId ? close() : choose({ subjectId: id, bookId: usualBookId(id) }));

  return (
    <>
      {minutesOnBreak > 0 && (
        <Button
          kind="outlined"
          label={t('timer.keptStudying', { time: format.duration(minutesOnBreak * 60) })}
          onPress={() => act(keptStudying)}
        />
      )}
      <Inline wrap style={styles.chips}>
        <Chip
          lines={2}
          label={studying || t('timer.chooseSubject')}
          name={studying ? `${t('subjects.subject')}: ${studying}` : undefined}
          left={subject.name ? <SubjectDot subject={subject} /> : null}
          right="chevron-down"
          onPress={() => setOpen('subject')}
        />
        {(mode === 'pomodoro' || Boolean(limitMs)) && (
          <Chip repeats label={t('timer.addFive')} onPress={() => act(addFiveMinutes)} />
        )}
        <Chip label={t('timer.earlier')} onPress={() => setOpen('earlier')} />
      </Inline>
      {open === 'earlier' && <EarlierSheet onClose={close} />}
      {open === 'subject' && (
        <Sheet title={t('timer.chooseSubject')} onClose={close}>
          <SubjectPicker value={subjectId} onChange={pickSubject} />
          {subjectId ? (
            <BookPicker subjectId={subjectId} value={book?.id} onChange={(bookId) => choose({ bookId })} />
          ) : null}
          <Button kind="outlined" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { justifyContent: 'center' } });
