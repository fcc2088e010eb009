import { languageName } from '../../wording.js';
import { invalidReply } from '../../errors.js';
import { fields, integer, listOf, oneOf, words } from '../../replySchema.js';
import { diceFor } from './dice.js';

const passage = fields({ title: words(100, 'what the text is, such as a notice'), body: words(1500, 'the text') });

const chart = fields({
  kind: oneOf(['bar', 'line'], 'how it is drawn'),
  title: words(100, 'what the numbers count, with their unit'),
  points: listOf(fields({ label: words(20, 'a short label'), value: integer(0, 99999, 'its number') }), 2, 6),
});

// The explanation comes before the answer, so that the model works the question out before it commits to one.
const item = fields({
  uses: oneOf(['nothing', 'texts', 'chart'], 'what the student must read to answer'),
  stem: words(600, 'the question'),
  explanation: words(900, 'the working, step by step'),
  answer: words(200, 'the one right option'),
  wrong: listOf(words(200, 'a plausible option that is certainly wrong'), 3, 3),
});

const replyFor = (count) =>
  fields({ texts: listOf(passage, 0, 3), charts: listOf(chart, 0, 1), items: listOf(item, count, count) });

const instructionsFor = ({ difficulty, count }, language) =>
  `Write ${count} different multiple-choice practice question${count > 1 ? 's' : ''} on the subject in the data, in its exam style.
The difficulty is ${difficulty} on a scale from 1 (beginner) to 5 (hard exam). Ask only what you are sure of.
Where it suits the subject, write two or three short related texts, or one chart, and ask several questions that use them.
If the data has cards, ask about those words.
The options are shuffled later, so give them no letters or numbers and never refer to an option by its place.
Write in ${languageName(language)}. When the subject is a language, keep its texts and options in that language.`;

/** Questions on any subject, from the operator's model. Their form is checked here; their truth cannot be. */
export async function questionsFromModel(request, { cards, ask, language, seed }) {
  const { subject, style, count } = request;
  const dice = diceFor(seed);
  const drawn = cards && dice.some(cards, count).map(({ term, meaning }) => ({ term, meaning }));
  const { texts, charts, items } = await ask({
    instructions: instructionsFor(request, language),
    data: { subject, style, cards: drawn },
    reply: replyFor(count),
    maxTokens: 800 + 230 * count,
  });

  return items.map(({ uses, stem, explanation, answer, wrong }) => {
    const options = [answer, ...wrong].map((option) => option.trim());
    if (new Set(options).size < options.length) throw invalidReply('a question has the same option twice');
    const material = { nothing: {}, texts: texts.length && { texts }, chart: charts.length && { chart: charts[0] } }[
      uses
    ];
    if (!material) throw invalidReply('a question needs a text or chart that is missing');
    return { stem, options: dice.shuffle(options), answer: options[0], explanation, ...material };
  });
}
