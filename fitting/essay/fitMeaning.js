// node fitting/essay/fitMeaning.js FOLDER: fits the judges of an essay's meaning. FOLDER holds essays-essayjudge.jsonl.
import { writeFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import uniq from 'lodash/uniq.js';
import { guideFor } from '#domain/essay/bank/index.js';
import { PROMPTS } from '#domain/essay/prompts.js';
import { FEWEST_FOR_TOPIC, embedded } from '../../server/ai/tasks/essay/meaning/index.js';
import { JUDGES_FILE, oddsOf } from '../../server/ai/tasks/essay/meaning/judges.js';
import { FEWEST_TO_ORDER, closerOrderFeatures, orderFeatures } from '../../server/ai/tasks/essay/meaning/order.js';
import { senseFeatures, substanceFeatures } from '../../server/ai/tasks/essay/meaning/substance.js';
import { subjectOf, topicFeatures } from '../../server/ai/tasks/essay/meaning/topic.js';
import { BANK_ANSWERS } from '../../server/ai/tasks/essay/testing/bankAnswers.js';
import { readDataSet, readFittingSet } from '../dataSets.js';
import { inTurn, ownAnswers, readForFitting } from './reading.js';
import { fitOnFeatures, fitOnVectors } from './regressions.js';
import { openSavedModels } from '../savedAnswers.js';
import { fitFiller, fitPlaces } from './sentenceJudges.js';
import { shuffled } from './shuffled.js';

const PURPOSES = ['problem', 'request', 'apology', 'thanks', 'suggestion'];
const FOLDS = 5;
/** Learners' descriptions of charts are repetitive and full of errors, and must not be accused for that. */
const EVERY_NTH_CHART = 12;
/** A judge is sure only this far, in log odds, beyond what it gave honest essays. */
const MARGIN = 0.3;

const charts = readDataSet('essays-essayjudge.jsonl');
if (!charts) process.exit(2);
const models = await openSavedModels();
const { meaning, fluency } = models;

const read = async (row) => ({
  ...row,
  read: await embedded(await readForFitting(row, models), meaning),
  subject: await subjectOf(row.prompt ?? '', meaning),
});
const isOpen = ({ group, prompt }) =>
  ['email', 'school'].includes(group) ? !/^Should/.test(prompt) : /^If you/.test(prompt);
const answers = await inTurn(ownAnswers(), read);
const contrasts = readFittingSet('essay-contrasts').flatMap((row) =>
  ['nonsense', 'padding', 'nearby', 'story'].flatMap((kind) => (row[kind] ? { ...row, kind, essay: row[kind] } : [])),
);
const nonAnswers = await inTurn([...readFittingSet('essay-non-answers'), ...contrasts], read);
const ofKind = (...kinds) => nonAnswers.filter(({ kind }) => kinds.includes(kind));
const samples = await inTurn(PROMPTS, (one) =>
  read({ prompt: one.prompt, essay: guideFor(one.prompt).sampleAnswer, topic: one.group, open: isOpen(one) }),
);
const terse = await inTurn(BANK_ANSWERS, read);
const learners = await inTurn(
  charts.filter((_row, at) => at % EVERY_NTH_CHART === 0),
  ({ prompt, text }) => read({ prompt, essay: text }),
);
const honest = [...answers, ...samples, ...terse, ...learners];
const essays = [...honest, ...nonAnswers];
// Essays on one prompt share its words, so they are left out of a fit together.
const groups = uniq(essays.map(({ prompt, essay }) => prompt ?? essay));
const foldOf = ({ prompt, essay }) => groups.indexOf(prompt ?? essay) % FOLDS;
const judges = {};

const purposes = await inTurn(readFittingSet('essay-sentence-purposes'), async (row) => ({
  ...row,
  vector: (await meaning.embed([row.text]))[0],
}));
for (const purpose of PURPOSES)
  judges[purpose] = fitOnVectors(purposes.map((row) => ({ ...row, isPositive: row.purpose === purpose })));

function fitSentenceJudges(leftOut) {
  const fitted = (rows) => rows.filter((row) => foldOf(row) !== leftOut);
  const inOrder = fitted([...honest, ...ofKind('nearby', 'story')]);
  return {
    ...fitPlaces(inOrder.map((row) => row.read)),
    filler: fitFiller([...inOrder, ...fitted(ofKind('padding'))]),
  };
}
Object.assign(judges, fitSentenceJudges());
// So that the judges of a whole essay learn how far to trust these on sentences that they have not seen.
const unseen = Array.from({ length: FOLDS }, (_none, fold) => ({ ...judges, ...fitSentenceJudges(fold) }));

const wordings = (row) => [row.prompt, row.promptJa].filter(Boolean);
const prompted = honest.filter((row) => 'open' in row);
const prompts = [
  ...prompted.flatMap((row) => wordings(row).map((text) => ({ text, isPositive: row.open }))),
  ...readFittingSet('essay-open-prompts').map(({ text }) => ({ text, isPositive: true })),
];
judges.openPrompt = fitOnVectors(
  await inTurn(prompts, async (row) => ({ ...row, vector: (await meaning.embed([row.text]))[0] })),
);

/** A judge, with thresholds that these shares of honest rows stay under when each is left out of the fit. */
function fitJudge(name, rows, { undoubted, unaccused = 1 }) {
  const folds = Array.from({ length: FOLDS }, (_none, fold) =>
    fitOnFeatures(rows.filter((row) => foldOf(row.of) !== fold)),
  );
  const oddsWhere = (side) =>
    rows
      .filter(({ isPositive }) => isPositive === side)
      .map((row) => oddsOf(folds[foldOf(row.of)], row.features))
      .sort((a, b) => a - b);
  const [innocent, guilty] = [oddsWhere(false), oddsWhere(true)];
  const beyond = (share) => innocent[Math.ceil(share * innocent.length) - 1];
  const [doubtFrom, sureFrom] = [beyond(undoubted), beyond(unaccused) + MARGIN];
  const share = (from) => `${guilty.filter((odds) => odds >= from).length} of ${guilty.length}`;
  judges[name] = {
    ...fitOnFeatures(rows),
    ...mapValues({ doubtFrom, sureFrom }, (from) => round(from, 2)),
  };
  console.log(name, judges[name], `doubted ${share(doubtFrom)}, sure of ${share(sureFrom)}`);
}

const against = (kind, featuresOf) =>
  [...honest, ...ofKind(kind)].map((of) => ({
    of,
    features: featuresOf(of.read, unseen[foldOf(of)]),
    isPositive: of.kind === kind,
    weight: of.weight,
  }));
fitJudge('nonsense', against('nonsense', senseFeatures), { undoubted: 0.98 });
// Real learners are vaguer than the honest rows here.
fitJudge('saysLittle', against('padding', substanceFeatures), { undoubted: 0.993 });

// A story may well answer another open prompt, so only set questions are borrowed.
const questions = prompted.filter(({ open }) => !open);
// The bank's own answers vouch for an essay on one of its prompts, so the terse ones never rest on this judge.
const judged = honest.filter((row) => row.read.words >= FEWEST_FOR_TOPIC && !terse.includes(row));
/** `[essay, prompt, isOffTopic, weight]`. */
const pairings = [
  ...judged.flatMap((of, at) => [
    ...wordings(of).map((prompt) => [of, prompt, false, 1]),
    ...(of.nearMisses ?? []).map((prompt) => [of, prompt, true, 1]),
    ...('open' in of ? [questions[(at * 7) % questions.length]] : [])
      .filter((other) => other.prompt !== of.prompt)
      .map(({ prompt }) => [of, prompt, true, 0.2]),
  ]),
  ...ofKind('nearby', 'story').flatMap((of) => wordings(of).map((prompt) => [of, prompt, true, 2])),
];
const pairs = await inTurn(pairings, async ([of, prompt, isPositive, weight]) => {
  const subject = await subjectOf(prompt, meaning);
  const [judge, features] = subject ? topicFeatures({ ...of.read, prompt }, subject, judges) : [];
  return { of, judge, isPositive, weight, features };
});
const pairsFor = (name) => pairs.filter(({ judge }) => judge === name);
// A few of these answers avoid every word of their question on purpose, and lie among the essays on a nearby topic.
fitJudge('offQuestion', pairsFor('offQuestion'), { undoubted: 0.93, unaccused: 0.97 });
// The grader asks this judge only about an essay of the wrong kind, so it may be stricter than it could be with all.
fitJudge('offOpenPrompt', pairsFor('offOpenPrompt'), { undoubted: 0.8, unaccused: 0.95 });

const orders = [];
for (const [at, of] of honest.filter((row) => row.read.sentences.length >= FEWEST_TO_ORDER).entries()) {
  const mixed = at % 2 === 0 && !learners.includes(of) ? [await read({ ...of, essay: shuffled(of.essay, at) })] : [];
  for (const row of [of, ...mixed]) {
    const plain = orderFeatures(row.read, row.subject, unseen[foldOf(of)]);
    orders.push({ of, isPositive: row !== of, features: await closerOrderFeatures(plain, row.read, fluency) });
  }
}
fitJudge('disordered', orders, { undoubted: 0.93, unaccused: 0.997 });

const fittedOn = 'model-labelled sets in fitting/data, the prompt bank, and EssayJudge (Su et al. 2025, Apache-2.0)';
writeFileSync(JUDGES_FILE, `${JSON.stringify({ fittedOn, judges })}\n`);
await models.close();
