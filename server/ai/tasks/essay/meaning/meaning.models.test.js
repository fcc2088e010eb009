import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guideFor } from '#domain/essay/bank/index.js';
import { PROMPTS } from '#domain/essay/prompts.js';
import { essayGrade } from '#domain/records/essayGrade.js';
import { testModels } from '../../../testing/models.js';
import { gradeEssay } from '../grade.js';
import { CLEAN } from '../testing/essays.js';
import { ON_TOPIC } from '../testing/onTopic.js';

const models = await testModels();
const grade = (request, language = 'en') => gradeEssay(request, language, models);
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);
const scoresOf = ({ traits }) => Object.fromEntries(Object.entries(traits).map(([name, { score }]) => [name, score]));
const promptOf = (id) => PROMPTS.find((prompt) => prompt.id === id).prompt;

const real = await grade(CLEAN.short);

const NON_ANSWERS = {
  nonsense: `I think that students should wear uniforms because the ocean is late for its haircut. First, buttons can translate a hungry staircase into milk. For example, my sister married the timetable and it barked. Second, sleeves are cheaper than thunder, so parents can plant their elbows in the piano. For these reasons, I believe that jackets should vote.`,
  saysLittle: `School uniforms are a topic that many people talk about. There are many opinions, and every opinion has its reasons. I have two reasons, too. The first one is very important to me. The second one is just as important as the first. Some people may not agree, but that is natural. For these reasons, I have this opinion about school uniforms.`,
  disordered: `For these reasons, I believe that uniforms are good for students. For example, my sister gets ready in only ten minutes. Second, uniforms are cheaper than fashionable clothes, so parents can spend their money on books. I think that students should wear school uniforms. Some students say that uniforms are boring, but they can wear anything on weekends. First, uniforms save time in the morning because students do not have to choose their clothes. I have two reasons.`,
  offTopic: CLEAN.plain.essay,
};

for (const [kind, essay] of Object.entries(NON_ANSWERS)) {
  test(`clean English that is no answer is told why, and trails a real one, under a prompt in either language: ${kind}`, async () => {
    for (const [language, prompt] of Object.entries({
      en: CLEAN.short.prompt,
      ja: '生徒は制服を着るべきですか。理由を2つ挙げなさい。',
    })) {
      const result = await grade({ prompt, essay }, language);
      assert.deepEqual(kindsOf(result), [kind]);
      assert.ok(result.score + 10 <= real.score, `${result.score} and ${real.score}`);
      essayGrade.schema.validateSync({ essay, ...result, createdAt: '2027-01-01T00:00:00Z' }, { strict: true });
      assert.doesNotMatch(JSON.stringify(result), /undefined|NaN|%\{/);
    }
  });
}

test('a story told out of order trails it, with no signpost to go by, and is told to check its order', async () => {
  const story = [
    'Last winter I decided to learn how to bake bread.',
    'My first loaf was as hard as a stone.',
    'I showed it to my neighbour, who used to be a baker.',
    'She laughed and explained that the water had been too hot.',
    'The next loaf rose beautifully.',
    'Since then, I have never been afraid to ask for help.',
  ];
  const told = (order) => grade({ essay: order.map((at) => story[at]).join(' ') });
  const [inOrder, mixed] = [await told([0, 1, 2, 3, 4, 5]), await told([3, 5, 4, 2, 0, 1])];
  assert.ok(mixed.score + 10 <= inOrder.score, `${mixed.score} and ${inOrder.score}`);
  assert.match(mixed.nextSteps[0], /Check the order/);
});

test('honest answers that avoid their prompt’s words are accused of nothing', async () => {
  for (const [prompt, essay] of ON_TOPIC) {
    const kinds = kindsOf(await grade({ prompt, essay }));
    assert.deepEqual(
      kinds.filter((kind) => kind !== 'tooShort'),
      [],
      prompt,
    );
  }
});

test('a prompt that names no subject makes nothing off-topic', async () => {
  for (const prompt of ['Homework 3', 'Write 60-100 words.', '80語程度の英語で書きなさい。']) {
    assert.deepEqual(kindsOf(await grade({ ...CLEAN.short, prompt })), [], prompt);
  }
});

test('slips of grammar lower the score and Grammar, and leave the other traits', async () => {
  const essay = CLEAN.short.essay
    .replace('sister gets', 'sister get')
    .replace('uniforms are cheaper', 'uniforms is cheaper')
    .replace('can wear', 'can wears');
  const faulty = await grade({ ...CLEAN.short, essay });
  const [{ grammar, ...others }, before] = [faulty, real].map(scoresOf);
  assert.ok(faulty.score < real.score && grammar < before.grammar - 10);
  for (const [name, score] of Object.entries(others)) assert.ok(Math.abs(score - before[name]) <= 1, name);
});

test('a bank prompt’s checklist is ticked with the sentence that met each point', async () => {
  const prompt = promptOf('missedMeeting');
  const essay = `Dear Ms Hill,\nI cannot come on Thursday because my daughter is having an operation. Could we meet next Monday morning instead?\nBest regards,\nOmar`;
  const { checklist, sampleAnswer } = await grade({ prompt, essay });
  assert.deepEqual(checklist.slice(0, 2), [
    { key: 'reason', met: true, quote: 'I cannot come on Thursday because my daughter is having an operation.' },
    { key: 'anotherTime', met: true, quote: 'Could we meet next Monday morning instead?' },
  ]);
  assert.equal(sampleAnswer, guideFor(prompt).sampleAnswer);

  const without = await grade({ prompt, essay: essay.replace(/ Could.*/, ' I will be at the hospital all day.') });
  assert.deepEqual(without.checklist[2], { key: 'question', met: false });
  assert.ok(kindsOf(without).includes('partMissing'));
});

test('the level of the writing is given as a range, and rises with it', async () => {
  const { cefr } = await grade(CLEAN.advanced);
  assert.ok(cefr.from <= cefr.level && cefr.level <= cefr.to && cefr.from < cefr.to);
  assert.ok(cefr.level > (await grade(CLEAN.plain)).cefr.level);
  assert.equal((await grade({ essay: 'I like cats. They are soft.' })).cefr, undefined);
});
