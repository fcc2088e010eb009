import { addDays } from '#domain/dates.js';
import { useState } from 'react';
import { Button, Chip, DateField, Inline, Sheet, useFormat, useT, useToday } from '../../../ui';
import { FeelingPicker } from '../../mood';

export function FeelingsSheet({ draft, onChange, onClose }) {
  const t = useT();
  return (
    <Sheet title={t('journal.feelings')} onClose={onClose}>
      <FeelingPicker mood={draft.mood} value={draft.feelings} onChange={onChange} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function DateSheet({ draft, onChange, onClose }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [date, setDate] = useState(draft.date ?? today);
  const ahead = date > today;

  function choose(day) {
    // Today is kept as no date, so that a draft which is finished after midnight falls on the day of its sending.
    onChange(day === today ? null : day);
    onClose();
  }

  return (
    <Sheet title={t('journal.whichDay')} onClose={onClose}>
      <Inline wrap>
        {[0, -1, -2].map((offset) => {
          const day = addDays(today, offset);
          return <Chip key={day} label={format.day(day)} onPress={() => choose(day)} />;
        })}
      </Inline>
      <DateField
        label={t('journal.date')}
        value={date}
        max={today}
        error={ahead && t('journal.notAhead')}
        onChange={setDate}
      />
      <Button label={t('common.done')} disabled={ahead} onPress={() => choose(date)} />
    </Sheet>
  );
}
