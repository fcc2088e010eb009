import { addDays, dayOf, timeAt, toInstant } from '#domain/dates.js';
import { SUBJECT_COLORS } from '#domain/subjects.js';

const DAYS = 70;

// Each subject has its weekdays (0 is Sunday), its hour, and a usual length and depth.
const HABITS = [
  {
    name: 'Math',
    days: [1, 2, 4, 6],
    at: '17:10',
    minutes: 50,
    depth: 4,
    mode: 'pomodoro',
    titles: ['Quadratic functions', 'Probability', 'Past paper, section B'],
    note: 'Redo question 7 without the answer key',
  },
  {
    name: 'English',
    days: [1, 2, 3, 4, 5],
    at: '07:20',
    minutes: 25,
    depth: 3,
    mode: 'direct',
    titles: ['TOEIC Part 7 practice', 'Listening drills'],
    note: 'Look up "in lieu of"',
  },
  {
    name: 'Reading',
    days: [0, 2, 3, 5, 6],
    at: '21:30',
    minutes: 35,
    depth: 2,
    mode: 'campfire',
    titles: ['The Secret Garden'],
    pages: 6,
  },
  {
    name: 'History',
    days: [0, 3],
    at: '15:00',
    minutes: 40,
    depth: 2,
    mode: 'direct',
    titles: ['The Meiji Restoration'],
  },
  {
    name: 'Biology',
    days: [5],
    at: '19:00',
    minutes: 45,
    depth: 5,
    mode: 'pomodoro',
    titles: ['Cell division', 'Genetics'],
  },
];

export default async function sessions({ now, newId }) {
  const today = dayOf(now);
  return HABITS.flatMap(({ name, days, at, minutes, depth, mode, titles, pages, note = '' }, index) => {
    const subject = {
      type: 'subject',
      id: newId(),
      data: { name, color: Object.values(SUBJECT_COLORS)[index], archived: false },
    };
    const made = Array.from({ length: DAYS }, (_, step) => timeAt(addDays(today, step + 1 - DAYS), at))
      .filter(
        (start, step) =>
          days.includes(new Date(start).getDay()) && (step + index) % 6 !== 0 && start < now - 2 * 3_600_000,
      )
      .map((start, count, all) => ({
        type: 'session',
        id: newId(),
        data: {
          subjectId: subject.id,
          mode,
          startAt: toInstant(start + ((count * 7) % 40) * 60_000),
          durationSec: (minutes + ((count * 11) % 25) - 10) * 60,
          depth: count % 3 ? depth : depth - 1,
          content: titles[Math.floor((count * titles.length) / all.length)],
          notes: count === all.length - 1 ? note : '',
          page: pages ? (count + 1) * pages : null,
        },
      }));
    return [subject, ...made];
  });
}
