import { addDays, monthOf } from '#domain/dates.js';
import { COMPARED_DAYS, ENOUGH_DAYS, moodByStudyTime, moodBySubject } from '#domain/journal/lookingBack.js';
import { sessionsInRange } from '#domain/sessions/range.js';
import { useRecords } from '../../../stores/records';
import { Text, useFormat, useT, useToday } from '../../../ui';
import { BarList } from '../../../ui/charts';
import { moodColor } from '../../mood';
import { useSubjectName, useSubjects } from '../../subjects';
import { moodNumber, moodWord } from '../words';
import { Finding } from './Cards';
import { useMoodRange } from './useMoodMonth';

/** Mood beside study time and beside subjects, over the months up to this one. It gives figures and draws no lesson. */
export function BesideStudy({ month }) {
  const t = useT();
  const format = useFormat();
  const subjects = useSubjects();
  const nameOf = useSubjectName();
  const [to] = [monthOf(month).to, useToday()].sort();
  const range = { from: addDays(to, 1 - COMPARED_DAYS), to };
  const { moods } = useMoodRange(range);
  const sessions = sessionsInRange(useRecords('session'), range);

  const finding = (name, groups, labelOf) => (
    <Finding
      title={t(`journal.back.${name}`)}
      waiting={t(`journal.back.${name}Waiting`, { days: ENOUGH_DAYS.comparison })}
    >
      {groups.length > 0 && (
        <>
          <BarList
            max={5}
            rows={groups.map(({ key, days, mood }) => ({
              label: labelOf(key),
              value: mood,
              text: t('journal.back.overDays', { word: moodWord(t, mood), mood: moodNumber(mood), days }),
              color: moodColor(mood),
            }))}
          />
          <Text variant="footnote" tone="secondary">
            {t('journal.back.notACause', { from: format.shortDay(range.from), to: format.shortDay(to) })}
          </Text>
        </>
      )}
    </Finding>
  );

  return (
    <>
      {finding('byTime', moodByStudyTime(moods, sessions), (amount) => t(`journal.back.amounts.${amount}`))}
      {finding('bySubject', moodBySubject(moods, sessions, subjects), (id) => nameOf(subjects.of(id)))}
    </>
  );
}
