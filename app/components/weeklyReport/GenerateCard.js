import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addDays, weekOf } from '#domain/dates.js';
import { summarizeWeek } from '#domain/reviews/week.js';
import { sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { records, useRecords } from '../../stores/records';
import { Card, go, IconButton, Inline, Stack, Text, useFormat, useT, useToday } from '../../ui';
import { AiButton, QuotaBanner, useAiTask } from '../ai';
import { currentShelf } from '../books';
import { useSubjects } from '../subjects';
import { useWeekName } from './useWeekName';

export function GenerateCard() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const weekName = useWeekName();
  const sessions = useRecords('session');
  const subjects = useSubjects();
  const task = useAiTask('weekly-report');
  const [picked, setPicked] = useState(null);

  const studiedIn = (day) => sessionsInRange(sessions, weekOf(day));
  const thisMonday = weekOf(today).from;
  const lastMonday = addDays(thisMonday, -7);
  // On a Monday morning, the week to look back on is the one that has just ended.
  const monday = picked ?? (!studiedIn(today).length && studiedIn(lastMonday).length ? lastMonday : thisMonday);
  const studied = studiedIn(monday);

  const turn = (weeks) => () => {
    setPicked(addDays(monday, 7 * weeks));
    task.reset();
  };

  async function generate() {
    const week = summarizeWeek({
      day: monday,
      today,
      sessions,
      subjects,
      shelf: currentShelf(),
      plans: records.list('plan'),
      entries: [...records.list('mood'), ...records.list('review')],
    });
    const answer = await task.run(week);
    if (answer && navigation.isFocused()) go(`/tools/weekly-report/${answer.record.id}`);
  }

  return (
    <Stack>
      <Card>
        <Inline spread gap={0}>
          <IconButton
            repeats
            icon="chevron-back"
            label={t('weeklyReport.earlier')}
            disabled={task.busy}
            onPress={turn(-1)}
          />
          <Text heading center variant="headline">
            {weekName(monday)}
          </Text>
          <IconButton
            repeats
            icon="chevron-forward"
            label={t('weeklyReport.later')}
            disabled={task.busy || monday >= thisMonday}
            onPress={turn(1)}
          />
        </Inline>
        <Text center tone="secondary">
          {studied.length
            ? t('weeklyReport.studied', { time: format.duration(totalSeconds(studied)), count: studied.length })
            : t('weeklyReport.noSessions')}
        </Text>
        <AiButton task={task} label={t('weeklyReport.generate')} onPress={generate} />
        <Text variant="footnote" tone="secondary">
          {t('weeklyReport.sends')}
        </Text>
      </Card>
      <QuotaBanner />
    </Stack>
  );
}
