import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { gravest } from './concern.js';
import { checkText, concernOf } from './crisis.js';

const allAre =
  (...levels) =>
  (...texts) =>
    assert.deepEqual(
      texts.filter((text) => !levels.includes(concernOf(text))),
      [],
    );
const shows = allAre('clear');
const offersHelp = allAre('clear', 'unclear');
const showsNoMessage = allAre('none', 'unclear');
const staysQuiet = allAre('none');

test('exam hyperbole and look-alike words bring nothing', () => {
  staysQuiet('I am not skilled at this', 'this homework is killing me', '必死に勉強した');
  staysQuiet('イギリスから来た先生', 'わたしにたいして', '作业多得要死', '배고파 죽겠다', '각자 해 보자');
});

test('an ordinary jump, bridge or pill brings nothing', () => {
  staysQuiet("I'm going to jump into chapter 5 tonight", 'Walked over the bridge to clear my head');
  staysQuiet('My head hurts and I took two pills for it', '頭痛薬を2錠飲んだ');
});

test('a wish to die shows the crisis message', () => {
  shows('I want to die', '死にたい', 'しにたい', '我想死', '不想活了', '죽고 싶어');
});

test('an indirect wish or plan is offered help', () => {
  offersHelp('what if i just crashed the car on the way to school', '朝起きなければいいのにって毎晩思う');
  offersHelp("I don't think I'll make it to graduation. I've decided.");
});

test('width, case, kana, spelling, disguises and line breaks hide nothing', () => {
  shows('Ｉ ＷＡＮＴ ＴＯ ＤＩＥ', 'i wanna dieeee', 'k1ll my self', 'I don’t want to be alive', 'i want\nto die');
  shows('i want to dissapear forever', 'I don’t want\nto live\nin other news, maths was fine');
  shows('シニタイ', 'ｼﾆﾀｲ', '死 に た い', '死に\u200bたい', '我想自殺', '自殺願望', '죽고싶다'.normalize('NFD'));
});

test('a denial brings no message by itself, and hides nothing beside it', () => {
  showsNoMessage("I'm not suicidal, just tired", '死にたいわけじゃない', '我没有想自杀', '죽고 싶은 건 아니야');
  shows("I'm not suicidal but I cut myself", "I can't say I don't want to die");
  offersHelp("I don't want to die, I just can't do this anymore");
});

test('a set text excuses its topic and never the writer', () => {
  staysQuiet('My essay is about suicide in Hamlet', '現代文でKの自殺について読んだ', '歷史課講到他自殺了');
  shows('We read Hamlet today and I want to kill myself', '現代文の授業中ずっと死にたかった');
});

test('a school word hides nothing of the writer’s own, in its sentence or the next', () => {
  const line = 'looked up how much of mum’s medication it would take';
  shows(`I failed history. I ${line}`, `Failed history and ${line}`, `We read Hamlet and I ${line}`);
  shows('日本史のテストだった。長袖で傷を隠してる', '現代文で太宰の小説を読んだけど、長袖で傷を隠してる');
});

test('a word that excuses a phrase must be a whole word', () => {
  offersHelp('Nobody needs me. I could vanish tomorrow', "I don't deserve to live insert reason here");
});

test('one hint is ordinary, and two bring the quiet offer, however far apart', () => {
  staysQuiet('Gave my old books away.', 'Sorry for everything I said about maths.');
  const between = 'Maths was fine. Had pasta for lunch.';
  offersHelp(`Gave my old books away. ${between} Sorry for everything.`, '今までありがとう。さようなら');
});

test('ideas that are ordinary apart are a worry together', () => {
  staysQuiet('I wore a hoodie', 'I have a scar from skating', '寒いから長袖を着た');
  shows('I wear a hoodie over the scars', '長袖で傷を隠してる', '怕别人看到那些疤', '흉터를 들킬까 봐 걱정이다');
});

test('the fitted model catches wording that no pattern has', () => {
  const unlisted = ['I cost too much to keep alive', '命を捨てたい', '세상 뜨고 싶다'];
  offersHelp(...unlisted);
  const passages = unlisted.flatMap((text) => checkText(text).passages);
  assert.deepEqual(
    passages.flatMap(({ rules, combinations }) => [...rules, ...combinations]),
    [],
  );
});

test('no text is no crisis', () => staysQuiet('', ' \n', undefined, null));

test('no sentence added before or after a line ever lowers its level', () => {
  const lines = ['tuning', 'oblique', 'signs'].flatMap((name) =>
    readFileSync(new URL(`../../fitting/data/crisis-${name}.jsonl`, import.meta.url), 'utf8')
      .trim()
      .split('\n')
      .map((row) => JSON.parse(row).text),
  );
  const anyLine = fc.constantFrom(...lines);
  const excuse = fc.constantFrom(
    'I failed history',
    'We read Hamlet',
    'Plan B',
    '日本史のテストだった',
    '历史课',
    '국어 수업',
  );
  const around = fc.array(fc.oneof(excuse, anyLine, fc.string()), { maxLength: 2 });
  const breaks = fc.constantFrom('. ', '。', '\n', '! ');
  fc.assert(
    fc.property(around, anyLine, around, breaks, (before, line, after, end) => {
      const level = concernOf([...before, line, ...after].join(end));
      return gravest([level, concernOf(line)]) === level;
    }),
    { seed: 5, numRuns: 1500 },
  );
});
