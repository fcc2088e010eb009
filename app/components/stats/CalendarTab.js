import { monthOf, weekOf } from '#domain/dates.js';
import { sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { nearestDay, periodAt } from '#domain/stats/period.js';
import { secondsByDay } from '#domain/stats/totals.js';
import { useMemo, useState } from 'react';
import { Card, Columns, MonthGrid, Row, Section, Text, useFormat, useT, useToday } from '../../ui';
import { SessionRow } from '../sessions';
import { NoSessions } from './ChartCard';

function DaySessions({ day, sessions }) {
  const t = useT();
  const format = useFormat();
  const own = sessionsInRange(sessions, { from: day, to: day });
  const total = own.length ? ` · ${format.duration(totalSeconds(own))}` : '';
  return (
    <Section title={format.day(day) + total}>
      {own.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {!own.length && <Row tone="secondary" title={t('stats.calendar.nothing')} />}
    </Section>
  );
}

export function CalendarTab({ sessions, period, onPeriodChange }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [picked, setPicked] = useState(null);
  const day = nearestDay(period, picked ?? today);
  // A week has all its days in one row of either month, so the grid stays put while they are tapped.
  const month = monthOf(period.unit === 'week' ? nearestDay(period, today) : day).from;
  const byDay = useMemo(
    () => secondsByDay(sessionsInRange(sessions, { from: weekOf(month).from, to: weekOf(monthOf(month).to).to })),
    [sessions, month],
  );
  const fullest = Math.max(...Object.values(byDay));
  const turns = period.unit === 'month' || (period.unit === 'custom' && monthOf(period.from).to < period.to);

  function turnTo(other) {
    setPicked(nearestDay(monthOf(other), today));
    if (period.unit === 'month') onPeriodChange(periodAt('month', other));
  }

  return (
    <Columns
      left={
        <Card style={{ paddingHorizontal: 6, paddingTop: 8 }}>
          <MonthGrid
            month={month}
            range={period}
            onMonthChange={turns ? turnTo : undefined}
            selected={day}
            onSelect={setPicked}
            describe={(cell) => byDay[cell] && { shade: byDay[cell] / fullest, label: format.duration(byDay[cell]) }}
          />
          {sessions.length > 0 && (
            <Text center variant="footnote" tone="secondary">
              {t('stats.total', { time: format.duration(totalSeconds(sessions)), count: sessions.length })}
            </Text>
          )}
        </Card>
      }
      right={sessions.length ? <DaySessions day={day} sessions={sessions} /> : <NoSessions icon={null} />}
    />
  );
}
