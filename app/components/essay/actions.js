import { toInstant } from '#domain/dates.js';
import { relinking } from '#domain/essay/attempts.js';
import { choicesId, correctionsOf, inSentence, starId, withChoice } from '#domain/essay/corrections.js';
import { taskFields } from '#domain/essay/draft.js';
import { applyCorrections } from '#domain/essay/grading.js';
import { useMemo } from 'react';
import { records, useRecord } from '../../stores/records';
import { ask, go, toast, translate, trySaving } from '../../ui';
import { addCorrectionCard, removeCorrectionCard } from '../vocabulary';
import { fillDraft } from './draft';
import { EDITOR } from './links';

const UNDECIDED = Object.freeze({});

export const choicesOf = (gradeId) => records.get(choicesId(gradeId))?.data.choices ?? UNDECIDED;

export const useChoices = (gradeId) =>
  useRecord(useMemo(() => choicesId(gradeId), [gradeId]))?.data.choices ?? UNDECIDED;

// A grade's choices are one record, so a quick second tap must read what the first one wrote.
let choosing = Promise.resolve();

/** Accepts or dismisses corrections. With no `choice` they are undecided again. */
export function choose(gradeId, corrections, choice) {
  const chosen = Object.fromEntries(corrections.map(({ start }) => [start, choice]));
  const write = () =>
    records.save({
      type: 'essayChoices',
      id: choicesId(gradeId),
      data: { sourceId: gradeId, choices: { ...choicesOf(gradeId), ...chosen } },
    });
  choosing = choosing.then(() => trySaving(write));
  return choosing;
}

export const star = ({ id: gradeId, data }, correction) =>
  trySaving(async () => {
    const id = starId(gradeId, correction);
    const saved = inSentence(data.essay, correctionsOf(data), choicesOf(gradeId), correction);
    await addCorrectionCard({ id, ...saved });
    await records.save({ type: 'savedCorrection', id, data: { ...saved, createdAt: toInstant(Date.now()) } });
    toast(translate('essay.starred.added'));
  });

export const unstar = (id) =>
  trySaving(async () => {
    const undos = [await records.remove(id), await removeCorrectionCard(id)];
    toast(translate('essay.starred.removed'), { undo: () => Promise.all(undos.map((undo) => undo())) });
  });

const askAboutUndecided = (count) =>
  ask({
    title: translate('essay.undecided.title', { count }),
    message: translate('essay.undecided.message'),
    choices: [
      { value: 'accept', label: translate('essay.undecided.accept', { count }) },
      { value: 'leave', label: translate('essay.undecided.leave', { count }), kind: 'outlined' },
      { value: null, label: translate('common.cancel'), kind: 'plain' },
    ],
  });

/** Opens the editor on this attempt with its accepted corrections made. */
export async function revise({ id, data }) {
  await choosing;
  const corrections = correctionsOf(data);
  const undecided = withChoice(corrections, choicesOf(id), undefined);
  const answer = undecided.length ? await askAboutUndecided(undecided.length) : 'leave';
  if (!answer) return;
  const alsoAccepted = answer === 'accept' ? undecided : [];
  const essay = applyCorrections(data.essay, [...withChoice(corrections, choicesOf(id), 'accepted'), ...alsoAccepted]);
  if (!(await fillDraft({ ...taskFields(data), essay, gradeId: id, clock: null }))) return;
  go(EDITOR);
  if (alsoAccepted.length) await choose(id, alsoAccepted, 'accepted');
}

/** Resolves to true once the attempt is deleted. */
export const removeGrade = (grade) =>
  trySaving(async () => {
    const links = relinking(records.list('essayGrade'), grade);
    await records.save(links.apply);
    const restore = await records.remove(grade.id);
    const undo = async () => {
      await restore();
      await records.save(links.undo.filter(({ id }) => records.get(id)));
    };
    toast(translate('essay.history.deleted'), { undo });
    return true;
  });
