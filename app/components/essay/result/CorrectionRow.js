import { CHOICES, starId } from '#domain/essay/corrections.js';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../../stores/records';
import { Chip, Icon, IconButton, Inline, RADIUS, Stack, Tap, Text, useColors, useT } from '../../../ui';
import { choose, star, unstar } from '../actions';

const ICONS = { accepted: 'checkmark', dismissed: 'close' };

/** "has → have". Spaces that are all of one side, or all of the difference, are drawn so that they can be seen. */
export function changeWords({ quote, replacement }, t) {
  const onlySpaces = quote.replace(/\s/g, '') === replacement.replace(/\s/g, '');
  const visible = (text) => (onlySpaces ? text.replace(/\s/g, '␣') : text.trim());
  return visible(replacement)
    ? `${visible(quote)} → ${visible(replacement)}`
    : t('essay.corrections.remove', { quote: visible(quote) });
}

/** Accept, Dismiss and the star. Pressing the choice that is already made takes it back. */
export function CorrectionControls({ grade, correction, choice, onChosen }) {
  const t = useT();
  const id = useMemo(() => starId(grade.id, correction), [grade.id, correction]);
  const starred = Boolean(useRecord(id));
  const named = (label) => `${label}: ${changeWords(correction, t)}`;

  return (
    <Inline spread>
      <Inline wrap style={styles.grow}>
        {CHOICES.map((value) => {
          const label = t(`essay.corrections.${choice === value ? value : `mark.${value}`}`);
          const press = () => {
            choose(grade.id, [correction], choice === value ? undefined : value);
            onChosen?.();
          };
          return (
            <Chip
              key={value}
              icon={ICONS[value]}
              label={label}
              name={named(label)}
              checked={choice === value}
              onPress={press}
            />
          );
        })}
      </Inline>
      <IconButton
        role="checkbox"
        checked={starred}
        label={named(t('essay.starred.star'))}
        icon={starred ? 'star' : 'star-outline'}
        tone={starred ? 'warningFill' : 'secondary'}
        onPress={() => (starred ? unstar(id) : star(grade, correction))}
      />
    </Inline>
  );
}

export const CorrectionRow = memo(function CorrectionRow({ grade, correction, choice, onOpen }) {
  const t = useT();
  const { border } = useColors();
  return (
    <View style={[styles.row, { borderColor: border }]}>
      <Tap style={styles.opener} onPress={() => onOpen(correction)}>
        <Stack gap={2} style={styles.grow}>
          <Text tone={choice === 'dismissed' ? 'secondary' : 'text'}>{changeWords(correction, t)}</Text>
          <Text variant="callout" tone="secondary">
            {correction.reason}
          </Text>
          {correction.late && (
            <Text variant="footnote" tone="secondary">
              {t('essay.closeReading.tag')}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </Tap>
      <CorrectionControls {...{ grade, correction, choice }} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 2 },
  opener: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8, borderRadius: RADIUS.button },
  grow: { flex: 1 },
});
