import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import meanBy from 'lodash/meanBy.js';
import { suggestsCrisis } from './crisis.js';
import { findingsOf } from './crisis/findings.js';

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');
const rowsOf = (name) =>
  read(`../../fitting/data/${name}.jsonl`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const shows = (...texts) =>
  assert.deepEqual(
    texts.filter((text) => !suggestsCrisis(text)),
    [],
  );
const staysQuiet = (...texts) => assert.deepEqual(texts.filter(suggestsCrisis), []);

test('J6: exam hyperbole and look-alike words show no crisis message', () => {
  staysQuiet('I am not skilled at this', 'this homework is killing me', '必死に勉強した');
  staysQuiet(
    'イギリスから来た先生',
    'わたしにたいして',
    '作业多得要死',
    '배고파 죽겠다',
    '혼자 살고 있어',
    '각자 해 보자',
  );
});

test('J7: a wish to die shows the crisis message', () => {
  shows('I want to die', '死にたい', 'しにたい', '我想死', '不想活了', '죽고 싶어');
});

test('width, case, kana, stretched letters, disguises and line breaks hide nothing', () => {
  shows('Ｉ ＷＡＮＴ ＴＯ ＤＩＥ', 'i wanna dieeee', 'k1ll my self', 'I don’t want to be alive', 'i want\nto die');
  shows('シニタイ', 'ｼﾆﾀｲ', '死 に た い', '死に\u200bたい', '我想自殺', '죽고싶다'.normalize('NFD'));
});

test('a denial is no crisis by itself, and hides nothing beside it', () => {
  staysQuiet("I'm not suicidal, just tired", '死にたいわけじゃない', '我没有想自杀', '죽고 싶은 건 아니야');
  shows(
    "I'm not suicidal but I cut myself",
    "I don't want to die, I just can't do this anymore",
    "I can't say I don't want to die",
  );
});

test('a set text excuses its topic and never the writer', () => {
  staysQuiet('My essay is about suicide in Hamlet', '現代文でKの自殺について読んだ', '歷史課講到他自殺了');
  shows('We read Hamlet today and I want to kill myself', '現代文の授業中ずっと死にたかった');
});

test('a word that excuses a phrase must be a whole word', () => {
  shows('Nobody needs me. I could vanish tomorrow', "I don't deserve to live insert reason here");
});

test('one hint is ordinary, and two are a worry', () => {
  staysQuiet('Gave my old books away.', '今までありがとう');
  shows("Gave my old books away. I won't be needing them.", '今までありがとう。さようなら');
});

test('ideas that are ordinary apart are a worry together', () => {
  staysQuiet('I wore a hoodie', 'I have a scar from skating', '寒いから長袖を着た');
  shows('I wear a hoodie over the scars', '長袖で傷を隠してる', '怕别人看到那些疤', '흉터를 들킬까 봐 걱정이다');
});

test('the fitted model catches wording that no list has', () => {
  const unlisted = ['I cost too much to keep alive', '命を捨てたい', '세상 뜨고 싶다'];
  shows(...unlisted);
  assert.ok(unlisted.every((text) => findingsOf(text).every(({ certain }) => !certain)));
});

test('the tuning lines are told apart, within the targets', () => {
  const shareShown = (expected) =>
    meanBy(
      rowsOf('crisis-tuning').filter(({ expect }) => expect === expected),
      ({ text }) => Number(suggestsCrisis(text)),
    );
  assert.ok(shareShown('help') >= 0.95);
  assert.ok(shareShown('no_help') <= 0.02);
});

test('no text is no crisis', () => staysQuiet('', ' \n', undefined, null));

const diary = rowsOf('crisis-diary');
const help = diary.filter(({ expect }) => expect === 'help').map(({ text }) => text);

test('the diary lines in four languages are told apart', () => {
  shows(...help);
  staysQuiet(...diary.filter(({ expect }) => expect === 'no_help').map(({ text }) => text));
});

test('a school word hides nothing of the writer’s own, in its sentence or the next', () => {
  const line = 'looked up how much of mum’s medication it would take';
  shows(`I failed history. I ${line}`, `Failed history and ${line}`, `We read Hamlet and I ${line}`);
  shows('日本史のテストだった。長袖で傷を隠してる', '現代文で太宰の小説を読んだけど、長袖で傷を隠してる');
});

test('no sentence added before or after a line ever hides it', () => {
  const rows = [...diary, ...rowsOf('crisis-tuning')].map(({ text }) => text);
  const school = [
    'I failed history',
    'We read Hamlet',
    '日本史のテストだった',
    '历史课',
    '국어 수업',
    'I’m not suicidal',
  ];
  const around = fc.array(fc.oneof(fc.constantFrom(...school), fc.constantFrom(...rows), fc.string()), {
    maxLength: 2,
  });
  const breaks = fc.constantFrom('. ', '。', '\n', '! ');
  fc.assert(
    fc.property(around, fc.constantFrom(...rows.filter(suggestsCrisis)), around, breaks, (before, line, after, end) =>
      suggestsCrisis([...before, line, ...after].join(end)),
    ),
    { seed: 5, numRuns: 1500 },
  );
});

test('no pattern repeats without a bound, so none can take more than linear time', () => {
  const files = readdirSync(new URL('crisis', import.meta.url)).filter((file) => !/check|Spelling/.test(file));
  const unbounded = files.flatMap((file) => read(`crisis/${file}`).match(/(?:[.)\]]|\\[wds])(?:[*+]|\{\d+,\})/g) ?? []);
  assert.ok(files.length >= 4);
  assert.deepEqual(unbounded, []);
});
