import mapValues from 'lodash/mapValues.js';
import { guideFor } from '#domain/essay/bank/index.js';
import { applyCorrections } from '#domain/essay/grading.js';
import { asTyped } from '#domain/essay/pasted.js';
import { isWord } from './english/dictionary.js';
import { commentsOn } from './feedback/comments.js';
import { evidenceIn } from './feedback/evidence.js';
import { nextStepsFor } from './feedback/nextSteps.js';
import { strengthsOf } from './feedback/strengths.js';
import { noticesOn, summaryOf, worthTelling } from './feedback/summary.js';
import { readMeaning } from './meaning/index.js';
import { readEssay } from './read.js';
import { cefrOf } from './scoring/cefr.js';
import { kindOf } from './scoring/measures.js';
import { scoreOf } from './scoring/score.js';
import { voiceIn } from './wording/index.js';

/** Slips that run together, as in "a,a,a,a", would make one correction too long to read. */
const LONGEST_CORRECTION = 200;
const MOST_REASONS = 3;

/** The corrections, pointing into the essay as it was sent. `sources` leads there from the text as typed. */
const correctionsIn = (essay, sources, changes, { reason, join }) =>
  changes
    .filter(({ replacement }) => replacement.length <= LONGEST_CORRECTION)
    .map(({ start, end, replacement, faults }) => {
      const [from, to] = [sources[start][0], sources[end - 1][1]];
      return {
        start: from,
        end: to,
        quote: essay.slice(from, to),
        replacement,
        reason: join(...[...new Set(faults.map(reason))].slice(0, MOST_REASONS)),
        kind: kindOf(faults[0]),
      };
    })
    .filter(({ start, quote, replacement }, at, all) => quote !== replacement && start >= (all[at - 1]?.end ?? 0));

/** Nonsense is off the topic and out of order too, so only the gravest doubt is told. */
function meaningNotices({ notices }, meaning) {
  if (!meaning || notices.some(({ kind }) => kind === 'scrambled')) return [];
  const gravest = meaning.doubts.find(({ isSure }) => isSure);
  const isMissing = meaning.missing.length > 0 && gravest?.kind !== 'nonsense';
  return [...(isMissing ? [{ kind: 'partMissing' }] : []), ...(gravest ? [{ kind: gravest.kind }] : [])];
}

/**
 * The built-in engine's grade of an English essay, worded in `language` (see domain/records/essayGrade.js), and
 * `forLanguage`, the score and traits before meaning is weighed. Without `models` only the language is graded.
 */
export async function gradeEssay(request, language, models) {
  const voice = voiceIn(language);
  const guide = guideFor(request.prompt ?? '');
  const { text, sources } = asTyped(request.essay, isWord);
  const prompt = asTyped(request.prompt ?? '', isWord).text;
  const found = await readEssay({ ...request, essay: text, prompt }, { fluency: models?.fluency });
  const meaning = models && (await readMeaning(found, guide, models));
  const { score, traits } = scoreOf(found, meaning);
  const reading = { ...found, meaning, notices: [...meaningNotices(found, meaning), ...worthTelling(found.notices)] };
  const evidence = evidenceIn(reading);
  const comments = commentsOn(reading, evidence, voice);
  const corrections = correctionsIn(request.essay, sources, reading.changes, voice);
  const cefr = cefrOf(reading);
  return {
    score,
    traits: mapValues(traits, (traitScore, trait) => ({ score: traitScore, comment: comments[trait] })),
    comments: summaryOf({ ...reading, score, traits }, evidence, voice),
    strengths: strengthsOf(reading, evidence, voice),
    nextSteps: nextStepsFor(reading, evidence, voice),
    notices: noticesOn(reading, voice),
    corrections,
    revision: applyCorrections(request.essay, corrections),
    meaningChecked: Boolean(meaning),
    ...(cefr && { cefr }),
    ...(guide && {
      checklist: meaning?.checklist ?? guide.checklist.map(({ key }) => ({ key, met: null })),
      sampleAnswer: guide.sampleAnswer,
    }),
    forLanguage: scoreOf(found),
  };
}
