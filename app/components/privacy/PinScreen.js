import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsGuest } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { lockJournal, pinOpensByBiometrics, setPin, useSealedPin } from '../../stores/pin';
import { Button, Empty, goBack, Row, Screen, Section, Stack, SwitchRow, Text, toast, trySaving, useT } from '../../ui';
import { Companion } from '../companion';
import { PinGate } from './PinGate';
import { PinPad } from './PinPad';
import { useOwnerChecks } from './useOwnerChecks';

function NewPin({ onCancel }) {
  const t = useT();
  const [first, setFirst] = useState(null);
  const [differed, setDiffered] = useState(false);

  async function enter(pin) {
    setDiffered(first !== null && pin !== first);
    setFirst(first === null ? pin : null);
    if (pin === first && (await trySaving(() => setPin(pin)))) {
      toast(t('privacy.isSet'));
      goBack();
    }
  }

  return (
    <Stack style={styles.centre}>
      <PinPad
        title={t(first === null ? 'privacy.choose' : 'privacy.repeat')}
        message={t('privacy.fourDigits')}
        problem={differed ? t('privacy.differed') : null}
        onEnter={enter}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </Stack>
  );
}

function PinSettings() {
  const t = useT();
  const hasPin = useSealedPin() !== null;
  const [choosing, setChoosing] = useState(false);
  const { biometrics, screenLock } = useOwnerChecks();
  const byBiometrics = useDeviceValue(pinOpensByBiometrics);
  const ifForgotten = !useIsGuest() ? 'password' : screenLock ? 'screenLock' : 'nothing';
  if (choosing) return <NewPin onCancel={() => setChoosing(false)} />;

  return (
    <>
      <Empty
        art={<Companion pose="resting" size={120} />}
        title={t(hasPin ? 'privacy.on' : 'privacy.off')}
        message={t('privacy.covers')}
      />
      {hasPin ? (
        <Section>
          <Row icon="lock-closed-outline" title={t('privacy.lockNow')} onPress={lockJournal} />
          {(biometrics || byBiometrics) && (
            <SwitchRow
              icon="finger-print"
              title={t('privacy.biometrics.title')}
              detail={t('privacy.biometrics.detail')}
              value={byBiometrics}
              onChange={(on) => trySaving(() => pinOpensByBiometrics.set(on))}
            />
          )}
          <Row icon="keypad-outline" title={t('privacy.change')} onPress={() => setChoosing(true)} />
          <Row
            icon="lock-open-outline"
            tone="error"
            title={t('privacy.remove')}
            onPress={() => trySaving(() => setPin(null))}
          />
        </Section>
      ) : (
        <Button label={t('privacy.set')} onPress={() => setChoosing(true)} />
      )}
      <Text center variant="footnote" tone="secondary">
        {`${t('privacy.thisDevice')}\n${t(`privacy.ifForgotten.${ifForgotten}`)}`}
      </Text>
    </>
  );
}

export const PinScreen = () => (
  <PinGate>
    <Screen>
      <PinSettings />
    </Screen>
  </PinGate>
);

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
