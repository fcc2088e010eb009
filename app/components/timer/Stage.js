import { ROUNDS_PER_SET, shareDone, studiedSeconds } from '#domain/timer/timer.js';
import { StyleSheet, View } from 'react-native';
import { useTimer } from '../../stores/timer';
import { Inline, Text, useColors, useFormat, useT } from '../../ui';
import { useTextScale } from '../../ui/layout';
import { Campfire, Companion, useCompanionName } from '../companion';
import { Digits } from './Digits';
import { Ring } from './Ring';

const POSES = { running: 'reading', timeUp: 'reading', paused: 'idle', breakOver: 'idle' };

/** The width of `10:00:00`, in its own font size. */
const DIGITS_WIDE = 4.5;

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

/**
 * The companion and the time, in the `room` that it is given, side by side if that is low and wide. The campfire's is a
 * night scene, so whoever draws its ground gives it the dark palette.
 */
export function Stage({ mode, phase, room, still }) {
  const t = useT();
  const name = useCompanionName();
  const ringed = useTimer((timer) => shareDone(timer) !== null);
  const across = room.width > room.height * 1.9;
  const size = Math.min(room.width * (across ? 0.45 : 0.9), room.height * (across ? 0.95 : 0.56));
  const companion = <Companion pose={POSES[phase] ?? 'resting'} size={size * (ringed ? 0.7 : 0.85)} />;
  const art = !still && (mode === 'campfire' ? <Campfire size={size} /> : companion);
  const digitsRoom = (room.width - (across ? size : 0)) / DIGITS_WIDE;
  const fontSize = Math.min(digitsRoom, Math.max(64 * useTextScale(), size * 0.34));

  return (
    <View style={[styles.stage, across && styles.across]}>
      {ringed ? (
        <Ring size={size} resting={phase !== 'running' && phase !== 'paused'}>
          {art}
        </Ring>
      ) : (
        <View style={[styles.art, { height: size }]}>{art}</View>
      )}
      <View style={styles.stage}>
        <Digits
          center
          variant="display"
          allowFontScaling={false}
          tone={phase === 'running' || phase === 'timeUp' ? 'text' : 'secondary'}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        />
        <Text center role="status" variant="headline">
          {t(`timer.phases.${phase}`)}
        </Text>
        <Text center variant="callout" tone="secondary">
          {t(`timer.company.${POSES[phase] ?? 'resting'}`, { name })}
        </Text>
        {mode === 'pomodoro' && <Rounds phase={phase} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexShrink: 1, alignItems: 'center', gap: 4 },
  across: { flexDirection: 'row', gap: 32 },
  art: { justifyContent: 'center' },
  dot: { width: 22, height: 5, borderRadius: 3, marginTop: 6 },
});
