import { useState } from 'react';
import { askForAlerts } from '../../device/alerts';
import { mayBeRestricted, openAccessibilitySettings, openAppInfo } from '../../device/focusLock';
import { Button, Card, Empty, go, Inline, Loading, Notice, Row, Screen, Section, Text, useT } from '../../ui';
import { Disclosure } from './Disclosure';
import { useFocusLock } from './useFocusLock';

const APPS = '/settings/focus-lock/apps';

function PermissionSteps() {
  const t = useT();
  return (
    <>
      <Notice tone="warning" message={t('focusLock.permission')}>
        <Button label={t('focusLock.openAccessibility')} onPress={openAccessibilitySettings} />
      </Notice>
      {mayBeRestricted() && (
        <Card>
          <Text heading variant="headline">
            {t('focusLock.restricted.title')}
          </Text>
          <Text variant="callout">{t('focusLock.restricted.why')}</Text>
          {Object.entries(t('focusLock.restricted.steps')).map(([number, step]) => (
            <Inline key={number} style={{ alignItems: 'flex-start' }}>
              <Text tabular bold variant="callout" tone="primary" style={{ flexShrink: 0 }}>
                {number}
              </Text>
              <Text variant="callout">{step}</Text>
            </Inline>
          ))}
          <Button kind="outlined" label={t('focusLock.openAppInfo')} onPress={openAppInfo} />
        </Card>
      )}
    </>
  );
}

function Controls({ status, blockedPackages, noticeAllowed, change }) {
  const t = useT();
  const [disclosing, setDisclosing] = useState(false);

  async function turnOn() {
    setDisclosing(false);
    await askForAlerts();
    if ((await change({ enabled: true })) && !blockedPackages.length) go(APPS);
  }

  return (
    <>
      <Text>{t('focusLock.explanation')}</Text>
      <Section note={t('focusLock.anyTime')}>
        <Row title={t('focusLock.status')} value={t(`focusLock.statuses.${status}`)} />
        {status !== 'off' && <Row title={t('focusLock.apps')} value={blockedPackages.length} to={APPS} />}
      </Section>
      {status === 'needsPermission' && <PermissionSteps />}
      {status === 'on' && !noticeAllowed && (
        <Notice tone="warning" message={t('focusLock.noticeBlocked')}>
          <Button kind="outlined" label={t('focusLock.openAppInfo')} onPress={openAppInfo} />
        </Notice>
      )}
      {status === 'off' ? (
        <Button label={t('focusLock.turnOn')} onPress={() => setDisclosing(true)} />
      ) : (
        <Button kind="outlined" label={t('focusLock.turnOff')} onPress={() => change({ enabled: false })} />
      )}
      {disclosing && <Disclosure onAgree={turnOn} onClose={() => setDisclosing(false)} />}
    </>
  );
}

export function FocusLockScreen() {
  const t = useT();
  const lock = useFocusLock();
  return (
    <Screen>
      {lock.status === 'unavailable' ? (
        <Empty icon="lock-open-outline" title={t('focusLock.unavailable')} message={t('focusLock.unavailableWhy')} />
      ) : lock.status ? (
        <Controls {...lock} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
