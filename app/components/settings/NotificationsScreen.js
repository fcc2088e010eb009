import { useState } from 'react';
import { askForAlerts } from '../../device/alerts';
import { useDeviceValue } from '../../stores/deviceValues';
import { settings } from '../../stores/settings';
import { Notice, Screen, Section, SwitchRow, TimeField, useT } from '../../ui';
import { changeSettings } from './changeSettings';

const FIRST_REMINDER = '19:00';

export function NotificationsScreen() {
  const t = useT();
  const current = useDeviceValue(settings);
  const [blocked, setBlocked] = useState(false);

  async function change(name, value) {
    changeSettings({ [name]: value });
    if (value) setBlocked(!(await askForAlerts()));
  }

  const row = (name, on = true, off = false) => (
    <SwitchRow
      title={t(`settings.notifications.${name}`)}
      detail={t(`settings.notifications.${name}Detail`)}
      value={current[name]}
      onChange={(wanted) => change(name, wanted ? on : off)}
    />
  );

  return (
    <Screen>
      <Section note={t('settings.notifications.note')}>
        {row('breakAlerts')}
        {row('longTimerAlert')}
        {row('dailyReminder', FIRST_REMINDER, null)}
      </Section>
      {current.dailyReminder && (
        <TimeField
          label={t('settings.notifications.time')}
          value={current.dailyReminder}
          onChange={(dailyReminder) => changeSettings({ dailyReminder })}
        />
      )}
      {blocked && <Notice tone="warning" message={t('settings.notifications.blocked')} />}
    </Screen>
  );
}
