import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPleasant } from '#domain/journal/feelings.js';
import { reflect } from './builtIn.js';
import { languageOf } from './language.js';
import { BOOKS } from './wording/index.js';

const on = (text, rest) => reflect({ text, ...rest }, languageOf(text, 'en'), 1);
const firstFeelings = (cases) =>
  assert.deepEqual(
    cases.map(([text]) => [text, on(text).feelings[0]]),
    cases,
  );

test('a named feeling comes first', () =>
  firstFeelings([
    ["I'm so tired", 'tired'],
    ['I feel lonely', 'lonely'],
    ['I feel calm', 'calm'],
    ["I'm so proud of myself", 'proud'],
    ["I'm so excited", 'excited'],
    ["I'm sick of this", 'frustrated'],
    ['不安', 'anxious'],
    ['めっちゃムカつく', 'angry'],
  ]));

test('negation turns a feeling round', () =>
  firstFeelings([
    ["I'm not happy at all", 'sad'],
    ["I'm not sad, just tired", 'tired'],
    ['全然楽しくない', 'sad'],
    ['安心できない', 'anxious'],
    ['不安じゃないと言えば嘘になる', 'anxious'],
  ]));

test('what follows "but" counts for more', () => {
  for (const text of ['I was nervous but it went really well', '疲れたけど、楽しかった'])
    assert.ok(isPleasant(on(text).feelings[0]), text);
  firstFeelings([
    ['It was fun but now I feel lonely', 'lonely'],
    ['楽しかったけど、さみしい', 'lonely'],
  ]);
});

test('a wish, a pretence, sarcasm and other people’s joy are not the writer’s happiness', () => {
  const texts = [
    'I wish I was happy',
    'Everyone else is so happy',
    'failed again, amazing',
    'oh great, another quiz',
    '楽しいふりをしてる',
    'みんな楽しそう',
  ];
  assert.deepEqual(
    texts.filter((text) => isPleasant(on(text).feelings[0])),
    [],
  );
});

test('it names no feeling and asks when it cannot tell', () => {
  for (const [text, code] of [
    ['Read chapter 4.', 'en'],
    ['今日は英語をやった', 'ja'],
  ]) {
    const { feelings, question } = on(text);
    assert.deepEqual(feelings, []);
    assert.ok(BOOKS[code].cases.unclear.questions.includes(question));
  }
});

test('the student’s picks come before what was read', () => {
  assert.deepEqual(on('So frustrating', { feelings: ['lonely'] }).feelings, ['lonely', 'frustrated']);
});

for (const [topic, ...texts] of [
  ['exam', "I'm worried about the exam", '試験が不安'],
  ['puttingOff', 'I keep putting it off', 'また先延ばしにした'],
  ['sleep', 'I barely slept this week', '寝不足でつらい'],
  ['comparing', 'She is smarter than me', '友達と比べてしまう'],
  ['family', 'My dad yelled at me about my grades', '親に怒られた'],
  ['friends', 'My friends went without me', '既読無視された'],
  ['hardTopic', "I don't understand integrals", '微分が理解できない'],
  ['loss', 'My grandma died and I have a test', '祖母が亡くなった。明日はテスト'],
  ['wellbeing', 'Do I have depression?', 'うつ病かもしれない'],
]) {
  test(`it hears that an entry is about ${topic}`, () => {
    for (const text of texts)
      assert.ok(BOOKS[languageOf(text)].troubles[topic].out.includes(on(text).outOfHands[0]), text);
  });
}

test('it hears a success', () => {
  for (const text of ['I passed the test!', '英検に合格した！'])
    assert.ok(BOOKS[languageOf(text)].good.success.questions.includes(on(text).question), text);
});

test('all-or-nothing thoughts about oneself are questioned, and what is said of others is not', () => {
  const questions = (text) => BOOKS[languageOf(text)].absolutes.always.questions.includes(on(text).question);
  assert.deepEqual(['I always mess up', '何をやっても無理', 'My parents always fight'].map(questions), [
    true,
    true,
    false,
  ]);
});

test('a language is told by most of the text', () => {
  const cases = {
    'I keep mixing up は and が': 'en',
    'present perfect がわからない': 'ja',
    最悪: 'ja',
    meh: 'en',
    'ngl im cooked fr': 'en',
    'ughhh soooo tireddd rn': 'en',
    'calculus integrals trigonometry homework': 'en',
    'no me gusta la escuela': 'und',
    今天很累: 'zh',
    '오늘 너무 피곤해': 'ko',
    'Hoy estoy muy cansada': 'und',
    '😭': 'usual',
  };
  assert.deepEqual(
    Object.keys(cases).map((text) => languageOf(text, 'usual')),
    Object.values(cases),
  );
});
