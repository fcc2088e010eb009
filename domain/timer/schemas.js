import { object } from 'yup';
import { whole } from '../records/fields.js';
import { DURATION_LIMITS } from '../sessions/form.js';
import { POMODORO } from './timer.js';

const minutes = ({ min, max }) => whole(min, max).required();

export const pomodoroSchema = object({ workMin: minutes(POMODORO), breakMin: minutes(POMODORO) });
export const limitSchema = object({ limitMin: minutes(DURATION_LIMITS) });
export const earlierSchema = object({ minutes: minutes(DURATION_LIMITS) });
