import { calendarTimeAt } from '#domain/dates.js';
import { LATEST_DAY_START } from '#domain/records/preferences.js';
import range from 'lodash/range.js';
import { saveDayStart, useDayStart } from '../../stores/dayStart';
import { PickList, Screen, trySaving, useFormat, useT } from '../../ui';

/** No clocks changed on this night anywhere. */
const PLAIN_DAY = '2024-01-10';

function useHourName() {
  const t = useT();
  const format = useFormat();
  return (hour) => (hour ? format.time(calendarTimeAt(PLAIN_DAY, `0${hour}:00`)) : t('dayStart.midnight'));
}

export function DayStartScreen() {
  const t = useT();
  const nameOf = useHourName();
  return (
    <Screen>
      <PickList
        note={t('dayStart.about')}
        options={range(LATEST_DAY_START + 1).map((value) => ({ value, label: nameOf(value) }))}
        value={useDayStart()}
        onChange={(hour) => trySaving(() => saveDayStart(hour))}
      />
    </Screen>
  );
}
