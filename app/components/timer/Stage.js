import { ROUNDS_PER_SET, studiedSeconds } from '#domain/timer/timer.js';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTimer } from '../../stores/timer';
import { Card, Inline, Palette, PALETTES, Text, useColors, useFormat, useLayout, useT } from '../../ui';
import { Campfire, Companion, NIGHT } from '../companion';
import { Digits } from './Digits';

const POSES = { running: 'reading', paused: 'idle', breakOver: 'idle' };

function Rounds({ phase }) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const cycle = useTimer((timer) => timer.cycle);
  const studied = useTimer((timer) => format.duration(Math.floor(studiedSeconds(timer) / 60) * 60));
  const round = /break/i.test(phase) ? cycle : cycle + 1;
  const place = (round - 1) % ROUNDS_PER_SET;
  return (
    <>
      <Inline gap={6}>
        {Array.from({ length: ROUNDS_PER_SET }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: index <= place ? colors.primaryFill : colors.border }]}
          />
        ))}
      </Inline>
      <Text center variant="callout" tone="secondary">
        {t('timer.round', { round, studied })}
      </Text>
    </>
  );
}

/** The companion and the time. The campfire's is a night scene in light and dark alike. */
export function Stage({ mode, phase }) {
  const t = useT();
  const colors = useColors();
  const { wide } = useLayout();
  const { width, height } = useWindowDimensions();
  // Nothing needs to move behind another screen.
  const inFront = useIsFocused();
  const night = mode === 'campfire';
  const size = Math.min(width - 64, height * (night ? 0.38 : 0.2) * (wide ? 1.2 : 1));
  const art = night ? <Campfire size={size} /> : <Companion pose={POSES[phase] ?? 'resting'} size={size} />;

  return (
    <Palette value={night ? PALETTES.dark : colors}>
      <Card style={[styles.stage, night && { backgroundColor: NIGHT }]}>
        <View style={{ height: size }}>{inFront && art}</View>
        <Digits
          center
          variant="display"
          tone={phase === 'running' ? 'text' : 'secondary'}
          maxScale={Math.min(2, width / (wide ? 720 : 330))}
        />
        <Text center role="status" variant="headline">
          {t(`timer.phases.${phase}`)}
        </Text>
        {mode === 'pomodoro' && <Rounds phase={phase} />}
      </Card>
    </Palette>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', gap: 6, paddingBottom: 22 },
  dot: { width: 22, height: 5, borderRadius: 3, marginTop: 6 },
});
