import mapValues from 'lodash/mapValues.js';
import { applyCorrections } from '#domain/essay/grading.js';
import { commentsOn } from './feedback/comments.js';
import { evidenceIn } from './feedback/evidence.js';
import { nextStepsFor } from './feedback/nextSteps.js';
import { noticesOn, summaryOf, worthTelling } from './feedback/summary.js';
import { strengthsOf } from './feedback/strengths.js';
import { readEssay } from './read.js';
import { kindOf } from './scoring/measures.js';
import { scoreOf } from './scoring/score.js';
import { voiceIn } from './wording/index.js';

function correctionsIn({ essay, changes }, { reason, join }) {
  return changes.map(({ start, end, replacement, faults }) => ({
    start,
    end,
    quote: essay.slice(start, end),
    replacement,
    reason: join(...new Set(faults.map(reason))),
    kind: kindOf(faults[0]),
  }));
}

/** The built-in engine's grade of an English essay, worded in `language`. See domain/records/essayGrade.js. */
export async function gradeEssay(request, language) {
  const voice = voiceIn(language);
  const found = await readEssay(request);
  const { score, traits } = scoreOf(found.measures, found.notices);
  const reading = { ...found, notices: worthTelling(found.notices) };
  const evidence = evidenceIn(reading);
  const comments = commentsOn(reading, evidence, voice);
  const corrections = correctionsIn(reading, voice);
  return {
    score,
    traits: mapValues(traits, (traitScore, trait) => ({ score: traitScore, comment: comments[trait] })),
    comments: summaryOf({ ...reading, score, traits }, evidence, voice),
    strengths: strengthsOf(reading, evidence, voice),
    nextSteps: nextStepsFor(reading, evidence, voice),
    notices: noticesOn(reading, voice),
    corrections,
    revision: applyCorrections(request.essay, corrections),
  };
}
