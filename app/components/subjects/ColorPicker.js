import { StyleSheet } from 'react-native';
import { Icon, Inline, Labelled, Tap, TOUCH, useT } from '../../ui';

/** Picks one of `colors`, whose names are keys under `subjects.colors`. */
export function ColorPicker({ colors, value, onChange }) {
  const t = useT();
  return (
    <Labelled label={t('subjects.color')}>
      <Inline wrap role="radiogroup" aria-label={t('subjects.color')}>
        {Object.entries(colors).map(([name, color]) => (
          <Tap
            key={name}
            role="radio"
            label={t(`subjects.colors.${name}`)}
            checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="checkmark" tone="onButton" />}
          </Tap>
        ))}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  swatch: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, alignItems: 'center', justifyContent: 'center' },
});
