import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useSetting } from '../../stores/settings';
import { Button, Card, IconButton, Inline, Screen, Text, TOUCH, useColors, useT } from '../../ui';
import { changeSettings } from './changeSettings';

const [SMALLEST, USUAL, LARGEST, STEP] = [50, 100, 200, 10];

/** The controls are in the footer, where they stay under the finger as the text above them grows. */
export function TextSizeScreen() {
  const t = useT();
  const colors = useColors();
  const percent = useSetting('textScale');
  const set = (textScale) => changeSettings({ textScale });

  const controls = (
    <>
      <Text center tabular role="status" variant="headline">{`${percent}%`}</Text>
      <Inline>
        <IconButton
          repeats
          icon="remove"
          label={t('settings.textSize.smaller')}
          disabled={percent <= SMALLEST}
          onPress={() => set(percent - STEP)}
        />
        <Slider
          accessibilityLabel={t('settings.textSize.title')}
          aria-valuemin={SMALLEST}
          aria-valuemax={LARGEST}
          aria-valuenow={percent}
          minimumValue={SMALLEST}
          maximumValue={LARGEST}
          step={STEP}
          value={percent}
          onValueChange={set}
          minimumTrackTintColor={colors.primaryFill}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primaryFill}
          style={styles.slider}
        />
        <IconButton
          repeats
          icon="add"
          label={t('settings.textSize.larger')}
          disabled={percent >= LARGEST}
          onPress={() => set(percent + STEP)}
        />
      </Inline>
    </>
  );

  return (
    <Screen footer={controls}>
      <Card>
        <Text variant="headline">{t('settings.textSize.sampleTitle')}</Text>
        <Text>{t('settings.textSize.sample')}</Text>
      </Card>
      {percent !== USUAL && <Button kind="plain" label={t('settings.textSize.reset')} onPress={() => set(USUAL)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH } });
