import { addDays, dayOf, timeAt, toInstant } from '#domain/dates.js';
import { newEntry } from '#domain/journal/entries.js';
import { reflectionRequestFor } from '#domain/journal/thread.js';

const DAYS = 75;

/** Mood, feeling words and text. Most days get one of these, and some only a mood. */
const EVENINGS = [
  [4, ['satisfied'], 'Quadratics finally clicked. I did the last three problems without looking at the answers.'],
  [2, ['tired'], 'Fell asleep on the history book. I read the same page four times.'],
  [3, [], 'Ordinary day. Got through the vocabulary on the train.'],
  [5, ['proud', 'relieved'], 'Got my biology test back: 84! I was sure I had failed it.'],
  [2, ['anxious', 'jealous'], 'Everyone in the group chat has finished the workbook and I am on chapter three.'],
  [4, ['calm'], 'Read for an hour by the window with the phone in the other room.'],
  [3, ['confused'], 'I can follow the proof when the teacher does it, but not on my own.'],
  [4, ['grateful'], 'Studied at the library with a friend. She explained cell division better than the book does.'],
  [1, ['overwhelmed', 'tired'], 'Three deadlines on the same day and an argument at dinner about my grades.'],
  [4, ['hopeful'], 'Made a plan for the week that I might actually keep.'],
  [3, ['tired'], 'Long day, but I did twenty minutes anyway.'],
];

/** Entries that get a reflection, by days ago. The last comes back to the first, so that the companion remembers it. */
const REFLECTED = [
  [5, 2, 'I keep putting off the math. I open the book, feel anxious, and do something else.'],
  [1, 2, 'History essay, biology test, two cafe shifts. I don’t know where to start.'],
  [0, 2, 'The mock exam is on Friday and I keep putting off the math. I feel anxious every time I open the book.'],
];

export default async function journal({ now, newId, post }) {
  const entry = (fields, time) => ({ type: 'mood', id: newId(), data: newEntry(fields, time) });
  const evening = (daysAgo, clock) => timeAt(addDays(dayOf(now), -daysAgo), clock);

  const earlier = Array.from({ length: DAYS }, (_, index) => index + 2)
    .filter((daysAgo) => daysAgo % 7 !== 5 && daysAgo % 13 !== 0)
    .map((daysAgo) => {
      const [mood, feelings, text] = EVENINGS[daysAgo % EVENINGS.length];
      return entry(daysAgo % 3 ? { mood, feelings, text } : { mood }, evening(daysAgo, `21:${10 + (daysAgo % 45)}`));
    });

  for (const [daysAgo, mood, text] of REFLECTED) {
    const record = entry({ mood, text }, daysAgo ? evening(daysAgo, '20:40') : now - 60_000);
    await post('/sync', { changes: [{ ...record, updatedAt: toInstant(now) }] });
    await post('/ai/reflect', { requestId: newId(), ...reflectionRequestFor(record, () => undefined) });
  }

  return earlier;
}
