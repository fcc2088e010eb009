// node fitting/essay/fitMeaning.js FOLDER: fits the judges of an essay's meaning. FOLDER holds essays-essayjudge.jsonl.
import { writeFileSync } from 'node:fs';
import round from 'lodash/round.js';
import { guideFor } from '#domain/essay/bank/index.js';
import { PROMPTS } from '#domain/essay/prompts.js';
import { embedded } from '../../server/ai/tasks/essay/meaning/index.js';
import { JUDGES_FILE, oddsOf } from '../../server/ai/tasks/essay/meaning/judges.js';
import { FEWEST_TO_ORDER, closerOrderFeatures, orderFeatures } from '../../server/ai/tasks/essay/meaning/order.js';
import { senseFeatures, substanceFeatures } from '../../server/ai/tasks/essay/meaning/substance.js';
import { subjectOf, topicFeatures } from '../../server/ai/tasks/essay/meaning/topic.js';
import { BANK_ANSWERS } from '../../server/ai/tasks/essay/testing/bankAnswers.js';
import { readDataSet, readFittingSet } from '../dataSets.js';
import { inTurn, readForFitting } from './reading.js';
import { fitOnFeatures, fitOnVectors } from './regressions.js';
import { openRememberedModels } from './rememberedModels.js';
import { shuffled } from './shuffled.js';

const PURPOSES = ['problem', 'request', 'apology', 'thanks', 'suggestion'];
const FOLDS = 5;
/** Learners' descriptions of charts are repetitive and full of errors, and must not be accused for that. */
const EVERY_NTH_CHART = 12;
/** A judge is sure only this far, in log odds, beyond what it gave honest essays. */
const MARGIN = 0.3;
/** Most students write to a formula, and few of the other honest rows do. */
const FORMULAIC_WEIGHT = 10;

const charts = readDataSet('essays-essayjudge.jsonl');
if (!charts) process.exit(2);
const models = await openRememberedModels();
const { meaning, fluency } = models;

const read = async (row) => ({
  ...row,
  read: await embedded(await readForFitting(row, models), meaning),
  subject: await subjectOf(row.prompt ?? '', meaning),
});
const isOpen = ({ group, prompt }) =>
  ['email', 'school'].includes(group) ? !/^Should/.test(prompt) : /^If you/.test(prompt);
const answers = await inTurn(readFittingSet('essay-answers'), read);
const nonAnswers = await inTurn(readFittingSet('essay-non-answers'), read);
const samples = await inTurn(PROMPTS, (one) =>
  read({ prompt: one.prompt, essay: guideFor(one.prompt).sampleAnswer, topic: one.group, open: isOpen(one) }),
);
const terse = await inTurn(BANK_ANSWERS, read);
const formulaic = await inTurn(readFittingSet('essay-formulaic-answers'), read);
const byLevel = await inTurn(readFittingSet('essay-answers-by-level'), read);
const learners = await inTurn(
  charts.filter((_row, at) => at % EVERY_NTH_CHART === 0),
  ({ prompt, text }) => read({ prompt, essay: text }),
);
const honest = [...answers, ...samples, ...terse, ...learners, ...formulaic, ...byLevel];
const judges = {};

const purposes = await inTurn(readFittingSet('essay-sentence-purposes'), async (row) => ({
  ...row,
  vector: (await meaning.embed([row.text]))[0],
}));
const sentencesIn = (rows, purpose) => rows.flatMap((row) => row.read.vectors.map((vector) => ({ vector, purpose })));
const prose = sentencesIn([...answers.filter(({ topic }) => !topic.startsWith('mail')), ...byLevel], 'prose');
const fitPurpose = (purpose, rows) =>
  fitOnVectors(rows.map((row) => ({ ...row, isPositive: row.purpose === purpose })));
for (const purpose of PURPOSES) judges[purpose] = fitPurpose(purpose, purposes);
// The essays of padding are left out here, so that `saysLittle` learns how far to trust this on sentences it has not seen.
judges.filler = fitPurpose('filler', [...purposes, ...prose.filter((_row, at) => at % 2 === 0)]);

const wordings = (row) => [row.prompt, row.promptJa].filter(Boolean);
const prompts = [
  ...[...answers, ...samples].flatMap((row) => wordings(row).map((text) => ({ text, isPositive: row.open }))),
  ...answers.flatMap(({ nearMisses = [] }) => nearMisses.map((text) => ({ text, isPositive: false }))),
  ...readFittingSet('essay-open-prompts').map(({ text }) => ({ text, isPositive: true })),
];
judges.openPrompt = fitOnVectors(
  await inTurn(prompts, async (row) => ({ ...row, vector: (await meaning.embed([row.text]))[0] })),
);

/** A judge, with thresholds that leave these shares of honest rows alone when each is left out of the fit. */
function fitJudge(name, rows, { undoubted = 0.985, unaccused = 1, margin = MARGIN } = {}) {
  const foldOf = (row) => honest.concat(nonAnswers).indexOf(row.of) % FOLDS;
  const folds = Array.from({ length: FOLDS }, (_none, fold) =>
    fitOnFeatures(rows.filter((row) => foldOf(row) !== fold)),
  );
  const oddsWhere = (side) =>
    rows
      .filter(({ isPositive }) => isPositive === side)
      .map((row) => oddsOf(folds[foldOf(row)], row.features))
      .sort((a, b) => a - b);
  const [innocent, guilty] = [oddsWhere(false), oddsWhere(true)];
  const beyond = (share) => innocent[Math.ceil(share * innocent.length) - 1];
  const sureFrom = Math.max(0, beyond(unaccused)) + margin;
  const doubtFrom = Math.min(sureFrom - 1, Math.max(sureFrom - 3, beyond(undoubted)));
  const share = (from) => `${guilty.filter((odds) => odds >= from).length} of ${guilty.length}`;
  judges[name] = { ...fitOnFeatures(rows), doubtFrom: round(doubtFrom, 2), sureFrom: round(sureFrom, 2) };
  console.log(name, judges[name], `doubted ${share(doubtFrom)}, sure of ${share(sureFrom)}`);
}

const against = (kind, featuresOf) =>
  [...honest, ...nonAnswers.filter((row) => row.kind === kind)].map((of) => ({
    of,
    features: featuresOf(of.read, judges),
    isPositive: of.kind === kind,
    weight: formulaic.includes(of) ? FORMULAIC_WEIGHT : 1,
  }));
fitJudge('nonsense', against('nonsense', senseFeatures), { undoubted: 1 });
// Real learners are vaguer than the honest rows here.
fitJudge('saysLittle', against('padding', substanceFeatures), { undoubted: 1, margin: 1 });

const pairs = [];
for (const of of honest) {
  const others = [...answers, ...samples].filter((other) => other !== of && 'open' in of);
  const under = [
    ...wordings(of).map((prompt) => [prompt, false, 1]),
    ...(of.nearMisses ?? []).map((prompt) => [prompt, true, 20]),
    // A story may well answer another open prompt.
    ...others
      .filter((other) => !(of.open !== false && other.open && !/email|mail/.test(other.topic)))
      .map((other) => [other.prompt, true, other.topic === of.topic ? 2 : 0.05]),
  ];
  for (const [prompt, isPositive, weight] of under) {
    const subject = await subjectOf(prompt, meaning);
    const [judge, features] = subject ? topicFeatures({ ...of.read, prompt }, subject, judges) : [];
    pairs.push({ of, prompt, judge, isPositive, weight, features });
  }
}
const pairsFor = (name) => pairs.filter(({ judge }) => judge === name);
// A few of these answers avoid every word of their question on purpose, and lie among the essays on a nearby topic.
fitJudge('offQuestion', pairsFor('offQuestion'), { undoubted: 0.85, unaccused: 0.94 });
// The grader asks this judge only about an essay of the wrong kind, so it may be stricter than it could be with all.
fitJudge('offOpenPrompt', pairsFor('offOpenPrompt'), { undoubted: 0.9, unaccused: 0.95 });

const ordered = [...answers, ...samples, ...learners].filter((row) => row.read.sentences.length >= FEWEST_TO_ORDER);
const orders = [];
for (const [at, of] of ordered.entries()) {
  const isShort = of.read.words <= 130;
  const mixed = isShort && !learners.includes(of) ? [await read({ ...of, essay: shuffled(of.essay, at) })] : [];
  for (const row of isShort || at % 3 === 0 ? [of, ...mixed] : []) {
    const plain = orderFeatures(row.read, row.subject);
    orders.push({ of, isPositive: row !== of, features: await closerOrderFeatures(plain, row.read, fluency) });
  }
}
fitJudge('disordered', orders, { undoubted: 0.96 });

const fittedOn = 'model-labelled sets in fitting/data, the prompt bank, and EssayJudge (Su et al. 2025, Apache-2.0)';
writeFileSync(JUDGES_FILE, `${JSON.stringify({ fittedOn, judges })}\n`);
await models.close();
