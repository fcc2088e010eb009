import { MOODS } from '#domain/journal/entries.js';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../device/haptics';
import { RADIUS, Tap, Text, TOUCH, useColors, useLayout, useT } from '../../ui';
import { MoodFace } from './MoodFace';

/** Five faces. A second tap on the chosen one gives null. `compact` leaves out the words under them. */
export function MoodPicker({ value, onChange, label, compact }) {
  const t = useT();
  const colors = useColors();
  const { cramped } = useLayout();

  function pick(mood) {
    haptics.tap();
    return onChange(mood === value ? null : mood);
  }

  return (
    <View role="radiogroup" aria-label={label ?? t('mood.label')} style={styles.row}>
      {MOODS.map((mood) => (
        <Tap
          key={mood}
          role="radio"
          label={t(`mood.levels.${mood}`)}
          checked={mood === value}
          onPress={() => pick(mood)}
          style={[styles.choice, mood === value && { backgroundColor: colors.tint, borderColor: colors.primary }]}
        >
          <MoodFace mood={mood} size={compact ? 32 : 38} />
          {!compact && !cramped && (
            <Text center variant="caption" tone={mood === value ? 'primary' : 'secondary'} maxScale={1.3}>
              {t(`mood.levels.${mood}`)}
            </Text>
          )}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  choice: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
