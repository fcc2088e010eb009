import { object } from 'yup';
import { CHOICES } from '../essay/corrections.js';
import { CORRECTION_KINDS, ESSAY_LIMIT } from '../essay/grading.js';
import { choice, id, instant, text } from './fields.js';

export { essayGrade } from './essayGrade.js';

/** Which of a grade's corrections the student accepted or dismissed. `choices` is keyed by a correction's `start`. */
export const essayChoices = {
  keyedFields: ['choices'],
  schema: object({
    sourceId: id().required(),
    choices: object()
      .required()
      .test('choices', `\${path} must hold only: ${CHOICES.join(', ')}`, (choices) =>
        Object.values(choices ?? {}).every((value) => CHOICES.includes(value)),
      ),
  }),
};

const passage = () => text(ESSAY_LIMIT).defined();

/** A starred correction, with the rest of its sentence. It outlives its essay, so it has no `sourceId`. */
export const savedCorrection = {
  orderBy: 'createdAt',
  schema: object({
    createdAt: instant().required(),
    before: passage(),
    quote: passage(),
    after: passage(),
    replacement: passage(),
    reason: passage(),
    kind: choice(CORRECTION_KINDS),
  }),
};
