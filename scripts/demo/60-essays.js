// The essays are graded by the server's own engine, so the demo shows what a student would get.
import { toInstant } from '#domain/dates.js';
import { choicesId, inSentence, starId } from '#domain/essay/corrections.js';
import { PROMPTS } from '#domain/essay/prompts.js';
import { correctionCard, correctionCardId, CORRECTIONS_DECK_ID } from '#domain/vocabulary/corrections.js';
import { newCard } from '#domain/vocabulary/schedule.js';
import { setTimeout as sleep } from 'node:timers/promises';

const DAY_MS = 86_400_000;
const task = (words) => PROMPTS.find(({ prompt }) => prompt.includes(words));

/** Each essay's attempts, as `[days ago, text]`. */
const ESSAYS = [
  [
    task('Which season'),
    [
      24,
      `I like autumn best. First, the weather are cool, so I can read many book in the park. Last year I go to Kyoto with my family and we saw a old temple. It was beatiful. Second, autumn have good food. My grandmother make sweet potato for me. i am good in cooking too, so I help her. That is why I like autumn.`,
    ],
  ],
  [
    task('paper textbooks'),
    [
      16,
      `I think schools should use tablets. Tablets is light. Students has to carry many heavy book every day and it is bad. Also tablets has many informations. We can watch video and we can use a online dictionary. Last week I forget my textbook and I could not study. If I have tablet it is no problem. Some people says tablets are expensive but I think it is not big problem. So I think schools should use tablets becuase it is good.`,
    ],
    [
      15,
      `I think schools should use tablets. First, tablets are light. Students have to carry many heavy books every day, and it is bad for their backs. Second, tablets has a lot of information. For example, we can watch videos and use an online dictionary when a lesson is difficult. Some people says tablets are expensive, but schools would not need to buy new books every year. For these reasons, I think schools should replace paper textbooks with tablets as soon as possible.`,
    ],
    [
      13,
      `High schools should replace paper textbooks with tablets, for two reasons.

First, tablets are far lighter. Many students carry several kilograms of books every day, which can damage their backs. Second, tablets make difficult lessons easier to understand. For example, we can watch an experiment again or check an unfamiliar word immediately.

Although the devices are expensive, schools would no longer need to print new editions every year. Therefore, I believe that tablets are the better choice for both students and schools.`,
    ],
  ],
  [
    task('part missing'),
    [
      6,
      `Dear Customer Service,

I ordered a desk from your store last week, and it arrived on monday. Unfortunately, one of the legs were missing from the box, so I cannot put the desk together. My order number is 4821.

Could you send me the missing part as soon as possible? I would also like a explanation of how to attach it, because the instructions is difficult to follow. I look forward to hear from you.

Best regards,
Aki Tanaka`,
    ],
  ],
  [
    task('machines can translate'),
    [
      1,
      `I believe that learning a foreign language is still worthwhile.

First, a conversation depend on trust, and people open up when we speak to them directly. When I visited Canada, my host family was delighted that I tried to joke in English. Second, translation tools sometimes makes mistakes, and only someone who knows the language can notice them. For example, a app once turned my polite request into an order.

Machines are useful assistants. However, they cannot replace the understanding that we gain by studying a language ourselves.`,
    ],
  ],
];

export default async function essays({ now, newId, post }) {
  const made = [];
  for (const [{ prompt, wordRange }, ...attempts] of ESSAYS) {
    let previousId = null;
    for (const [daysAgo, essay] of attempts) {
      const { record } = await post('/ai/essay', { requestId: newId(), prompt, essay, wordRange, previousId });
      made.push({
        type: record.type,
        id: record.id,
        data: { ...record.data, createdAt: toInstant(now - daysAgo * DAY_MS) },
      });
      previousId = record.id;
    }
  }

  const [{ id, data }] = made;
  const choices = Object.fromEntries(data.corrections.map(({ start }) => [start, 'accepted']));
  made.push({ type: 'essayChoices', id: choicesId(id), data: { sourceId: id, choices } });
  made.push({ type: 'deck', id: CORRECTIONS_DECK_ID, data: { name: 'Essay corrections', language: 'English' } });
  for (const correction of data.corrections.slice(0, 3)) {
    const saved = inSentence(data.essay, data.corrections, choices, correction);
    made.push({ type: 'savedCorrection', id: starId(id, correction), data: { ...saved, createdAt: data.createdAt } });
    const card = newCard(CORRECTIONS_DECK_ID, correctionCard(saved), now);
    made.push({ type: 'card', id: correctionCardId(starId(id, correction)), data: card });
  }
  // The earlier dates must be stamped later than the server's own copies, or those would win.
  await sleep(2);
  return made;
}
