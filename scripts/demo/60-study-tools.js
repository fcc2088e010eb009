import { addDays, dayOf, timeAt, toInstant } from '#domain/dates.js';
import { newCard } from '#domain/vocabulary/schedule.js';

// Title, subject, minutes a week, and days until the end.
const PLANS = [
  ['TOEIC in the spring', 'English', 150, 70],
  ['Quadratics, a little every day', 'Math', 180, 30],
  ['Finish the history workbook', 'History', 90, -12],
];

// Term, reading, meaning, an example and collocations.
const DECKS = [
  {
    name: 'TOEIC words',
    language: 'English',
    cards: [
      [
        'postpone',
        '/poʊˈspoʊn/',
        'to move to a later time',
        'We had to postpone the meeting.',
        ['postpone a decision'],
      ],
      ['invoice', '/ˈɪnvɔɪs/', 'a bill for goods or work', 'The invoice is due on Friday.', ['send an invoice']],
      [
        'eligible',
        '/ˈelɪdʒəbl/',
        'allowed by the rules',
        'Members are eligible for a discount.',
        ['eligible to apply'],
      ],
      ['itinerary', '/aɪˈtɪnəreri/', 'the plan of a journey', 'I will email you the itinerary.', ['a full itinerary']],
      [
        'refund',
        '/ˈriːfʌnd/',
        'money that is paid back',
        'She asked for a refund.',
        ['a full refund', 'claim a refund'],
      ],
      ['venue', '/ˈvenjuː/', 'the place of an event', 'The venue holds 300 people.', ['book a venue']],
      ['deadline', '/ˈdedlaɪn/', 'the latest time to finish', 'The deadline is next Monday.', ['meet a deadline']],
      ['renovate', '/ˈrenəveɪt/', 'to repair and improve', 'They plan to renovate the lobby.', ['renovate a building']],
    ],
  },
  {
    name: 'Everyday Japanese',
    language: 'Japanese',
    cards: [
      ['図書館', 'としょかん', 'library', '図書館で本を借ります。', ['図書館に行く']],
      ['復習', 'ふくしゅう', 'review', '寝る前に復習をします。', ['復習する']],
      ['約束', 'やくそく', 'promise', '友だちと約束があります。', ['約束を守る']],
      ['景色', 'けしき', 'scenery', 'ここは景色がきれいです。', ['景色を眺める']],
      ['休憩', 'きゅうけい', 'a break', '少し休憩しましょう。', ['休憩を取る']],
    ],
  },
];

const QUESTION_SETS = [
  { subject: 'Math', style: 'school', difficulty: 3, count: 5 },
  { subject: 'English reading', style: 'toeic', difficulty: 3, count: 4 },
];

export default async function studyTools({ now, newId, records, post }) {
  const today = dayOf(now);
  const subjectId = (name) => records.find(({ type, data }) => type === 'subject' && data.name === name).id;
  const plans = PLANS.map(([title, subject, weeklyTargetMin, days]) => ({
    type: 'plan',
    id: newId(),
    data: { title, subjectId: subjectId(subject), weeklyTargetMin, endDate: addDays(today, days), status: 'active' },
  }));

  const decks = DECKS.flatMap(({ name, language, cards }) => {
    const id = newId();
    const made = cards.map(([term, reading, meaning, example, collocations], at) => {
      const data = newCard(id, { term, reading, meaning, examples: [example], collocations }, now);
      const seen = at % 3 === 2 && { intervalDays: 8, dueAt: toInstant(timeAt(addDays(today, at))) };
      return { type: 'card', id: newId(), data: { ...data, ...seen } };
    });
    return [{ type: 'deck', id, data: { name, language } }, ...made];
  });

  for (const request of QUESTION_SETS) await post('/ai/questions', { requestId: newId(), ...request });
  return [...plans, ...decks];
}
