import { setDayStart } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { useSyncExternalStore } from 'react';
import { records } from './records';

const DAY_START_ID = derivedId('dayStart');

/** Hands the account's hour to `domain/dates` on the way, so that it is in force before any screen reads a day. */
function currentHour() {
  const hour = records.get(DAY_START_ID)?.data.hour ?? 0;
  setDayStart(hour);
  return hour;
}
records.subscribe(currentHour);

/** The hour at which the student's day starts. */
export const useDayStart = () => useSyncExternalStore(records.subscribe, currentHour);
export const saveDayStart = (hour) => records.save({ type: 'dayStart', id: DAY_START_ID, data: { hour } });
