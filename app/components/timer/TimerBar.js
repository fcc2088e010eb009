import { StyleSheet, View } from 'react-native';
import { useDeviceValue } from '../../stores/deviceValues';
import { storedTimer, useTimer } from '../../stores/timer';
import { go, GUTTER, Icon, RADIUS, Tap, Text, TOUCH, useColors, useCurrentPath, useT } from '../../ui';
import { useSubjects } from '../subjects';
import { Digits, phaseOf } from './Digits';

const SHOW_IT_THEMSELVES = ['/', '/timer', '/record'];
const ICONS = { running: 'timer-outline', timeUp: 'alarm-outline', paused: 'pause', stopped: 'create-outline' };

/** The timer on every other screen, above the tabs or `upright` at the foot of a tablet's. */
export function TimerBar({ upright }) {
  const t = useT();
  const { tint } = useColors();
  const phase = useTimer(phaseOf);
  const subjectId = useDeviceValue(storedTimer, (timer) => timer.subjectId);
  const { name } = useSubjects().of(subjectId);
  const path = useCurrentPath();
  if (!path || SHOW_IT_THEMSELVES.includes(path) || phase === 'idle') return null;

  const words = [name, t(`timer.phases.${phase}`)].filter(Boolean).join(' · ');
  const stopped = phase === 'stopped';
  return (
    <Tap
      label={t(stopped ? 'timer.openRecord' : 'timer.open', { status: words })}
      onPress={() => go(stopped ? '/record' : '/timer')}
      style={[upright ? styles.upright : styles.flat, { backgroundColor: tint }]}
    >
      <Icon name={ICONS[phase] ?? 'cafe-outline'} size={20} />
      {!upright && (
        <View style={styles.words}>
          <Text variant="callout" maxScale={1.3} numberOfLines={1}>
            {words}
          </Text>
        </View>
      )}
      {!stopped && <Digits variant="headline" tone="primary" maxScale={upright ? 1 : 1.3} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  flat: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
  upright: {
    minHeight: TOUCH,
    alignItems: 'center',
    gap: 2,
    margin: 6,
    paddingVertical: 10,
    borderRadius: RADIUS.group,
  },
  words: { flex: 1 },
});
