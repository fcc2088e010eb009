import { entryDay } from '#domain/journal/entries.js';
import { sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { useState } from 'react';
import { useRecords } from '../../../stores/records';
import { Columns, Row, Screen, Section, useFormat, useLayout, useT, useToday } from '../../../ui';
import { MoodFace } from '../../mood';
import { PinGate } from '../../privacy';
import { useReviewOf } from '../Filters';
import { BesideStudy } from './BesideStudy';
import { Feelings, Trend } from './Cards';
import { MoodCalendar } from './MoodCalendar';
import { useMoodMonth } from './useMoodMonth';

function Day({ day, entries, moods }) {
  const t = useT();
  const format = useFormat();
  const seconds = totalSeconds(sessionsInRange(useRecords('session'), { from: day, to: day }));
  const count = entries.filter((entry) => entryDay(entry) === day).length;
  const review = useReviewOf(day);
  const facts = [
    (count > 0 || !review) && t('journal.entries', { count }),
    review && t('review.title'),
    seconds && t('journal.back.studied', { time: format.duration(seconds) }),
  ];
  return (
    <Section>
      <Row
        left={moods[day] && <MoodFace mood={moods[day]} size={32} />}
        title={format.day(day)}
        detail={facts.filter(Boolean).join(' · ')}
        to={`/companion?day=${day}`}
      />
    </Section>
  );
}

function LookingBack() {
  const { wide } = useLayout();
  const [month, setMonth] = useState(useToday());
  const [day, setDay] = useState(null);
  const { entries, feelings, moods, written } = useMoodMonth(month);

  function turn(next) {
    setMonth(next);
    setDay(null);
  }

  return (
    <Screen wide={wide}>
      <Columns
        left={
          <>
            <MoodCalendar
              moods={moods}
              written={written}
              month={month}
              onMonthChange={turn}
              selected={day}
              onSelect={setDay}
            />
            {day && <Day day={day} entries={entries} moods={moods} />}
            <Trend month={month} />
          </>
        }
        right={
          <>
            <Feelings feelings={feelings} />
            <BesideStudy month={month} />
          </>
        }
      />
    </Screen>
  );
}

export const LookingBackScreen = () => (
  <PinGate>
    <LookingBack />
  </PinGate>
);
