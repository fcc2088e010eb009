import { object } from 'yup';
import { FEELINGS } from '../journal/feelings.js';
import { choice, day, id, instant, list, requiredText, text, whole } from './fields.js';

export const ENTRY_LIMIT = 2000;
export const COMPANION_NAME_LIMIT = 20;

const clock = text(5).matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a time as HH:mm');

/** A journal entry. */
export const mood = {
  orderBy: 'createdAt',
  keptFields: ['text'],
  together: [['date', 'clock', 'movedFrom']],
  underPin: true,
  schema: object({
    createdAt: instant().required(),
    // The date and `HH:mm` on the writer's own clock, so that they read the same in any time zone.
    date: day(),
    clock: clock.nullable(),
    // Where it stood before it was moved to another day, so that moving it back restores its time.
    movedFrom: object({ date: day().required(), clock: clock.required() }).nullable().default(undefined),
    text: text(ENTRY_LIMIT),
    mood: whole(1, 5).nullable(),
    feelings: list(choice(FEELINGS), FEELINGS.length),
    // The reflection whose question it answers, and the session that it follows. Neither is a `sourceId`: the
    // student's own words outlive them.
    replyTo: id().nullable(),
    sessionId: id(),
  }).test('textOrMood', 'an entry needs text or a mood', (entry) => Boolean(entry?.mood || entry?.text?.trim?.())),
};

export const companion = { keptFields: ['name'], schema: object({ name: requiredText(COMPANION_NAME_LIMIT) }) };
