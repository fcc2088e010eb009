import { randomUUID } from 'node:crypto';
import { object, string } from 'yup';

/** A task with every hook that the essay's has, and no grader behind it. Its follow-up has the large model read each word. */
export const readingTask = {
  name: 'essay',
  input: object({ prompt: string().default(''), essay: string().required() }),
  cost: () => 2,
  reuseKey: ({ essay }) => essay,
  builtIn: (_input, { models }) => ({ score: 50, comments: '', meaningChecked: Boolean(models.meaning) }),
  isPartial: ({ meaningChecked }) => !meaningChecked,
  record: (input, result) => ({ type: 'essayGrade', data: { ...input, ...result } }),
  followUp: {
    field: 'closeReading',
    skill: 'correct',
    language: 'en',
    wanted: () => true,
    steps: ({ essay }) => essay.split(' '),
    step: (prompt, _input, { models, signal }) => models.large.generate({ prompt, signal }),
    merge: (result, outputs) => ({ ...result, comments: outputs.join(' ') }),
  },
};

export const sendEssay = (user, essay, fields) => user.post('/ai/essay', { requestId: randomUUID(), essay, ...fields });

const justAfter = ({ updatedAt }, ms) => new Date(Date.parse(updatedAt) + ms).toISOString();

export const deleteRecord = (user, { type, id, ...record }) =>
  user.post('/sync', { changes: [{ type, id, deleted: true, updatedAt: justAfter(record, 1000) }] });

export const undoDeletion = (user, record) =>
  user.post('/sync', { changes: [{ ...record, updatedAt: justAfter(record, 2000) }] });
