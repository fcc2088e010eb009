// The ways in which a reflection sorts an entry.
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../../device/haptics';
import {
  Icon,
  IconButton,
  Inline,
  Labelled,
  RADIUS,
  Stack,
  Tap,
  Text,
  TOUCH,
  useColors,
  useLayout,
  useT,
} from '../../../ui';
import { Speech } from './Speech';
import { useChoice } from './useChoice';

function Worry({ worry, place, onMove }) {
  const t = useT();
  const colors = useColors();
  const words = (
    <>
      <Text bold tabular tone={place ? 'secondary' : 'primary'} style={styles.whole}>
        {String(place + 1)}
      </Text>
      <Text bold={!place}>{worry}</Text>
    </>
  );
  return (
    <Inline role="listitem" gap={0} style={[styles.item, { backgroundColor: place ? colors.raised : colors.tint }]}>
      {place ? (
        <>
          <Tap label={t('journal.reflection.putFirst', { worry })} onPress={() => onMove(0)} style={styles.worry}>
            {words}
          </Tap>
          <IconButton
            icon="arrow-up"
            size={18}
            label={t('journal.reflection.moveUp', { worry })}
            onPress={() => onMove(place - 1)}
          />
        </>
      ) : (
        <View style={styles.worry}>{words}</View>
      )}
    </Inline>
  );
}

/** Several worries, in the student's own words, to put in order. */
export function Worries({ reflection }) {
  const t = useT();
  const [data, choose] = useChoice(reflection);
  const listed = uniq(data.worries);

  function move(worry, place) {
    const worries = without(listed, worry);
    worries.splice(place, 0, worry);
    haptics.tap();
    choose({ worries });
  }

  return (
    <Speech wide style={styles.sorted}>
      <Stack gap={4} role="list" aria-label={t('journal.reflection.worries')}>
        {listed.map((worry, place) => (
          <Worry key={worry} worry={worry} place={place} onMove={(to) => move(worry, to)} />
        ))}
      </Stack>
      <Text variant="footnote" tone="secondary" style={styles.beneath}>
        {t('journal.reflection.worriesHint')}
      </Text>
    </Speech>
  );
}

/** The two sides of a decision, drawn alike so that neither looks like advice, and what would settle it. */
export function Decision({ decision: { sides, settledBy } }) {
  const t = useT();
  const { border } = useColors();
  const { cramped } = useLayout();
  const side = (text) => (
    <Text bold center style={!cramped && styles.side}>
      {text}
    </Text>
  );
  return (
    <Speech wide>
      {sides.length === 2 && (
        <View style={[styles.sides, !cramped && styles.across, { borderColor: border }]}>
          {side(sides[0])}
          <Text center variant="footnote" tone="secondary" style={styles.whole}>
            {t('journal.reflection.or')}
          </Text>
          {side(sides[1])}
        </View>
      )}
      <Labelled label={t('journal.reflection.settledBy')}>
        <Text>{settledBy}</Text>
      </Labelled>
    </Speech>
  );
}

/** What is and isn't in the student's hands, folded away until it is asked for. */
export function Hands({ inHands = [], outOfHands = [] }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const groups = Object.entries({ inHands, outOfHands }).filter(([, points]) => points.length > 0);
  if (groups.length === 0) return null;
  return (
    <>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.fold}>
        <Text variant="callout" tone="primary">
          {t('journal.reflection.hands')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} />
      </Tap>
      {open && (
        <Speech>
          {groups.map(([name, points]) => (
            <Labelled key={name} label={t(`journal.reflection.${name}`)}>
              <Text>{points.join('\n')}</Text>
            </Labelled>
          ))}
        </Speech>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sorted: { paddingHorizontal: 8, paddingTop: 8 },
  beneath: { paddingHorizontal: 6 },
  item: { borderRadius: RADIUS.card, overflow: 'hidden' },
  worry: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  whole: { flexShrink: 0 },
  sides: { gap: 10, paddingTop: 4, paddingBottom: 12, borderBottomWidth: StyleSheet.hairlineWidth },
  across: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  fold: {
    alignSelf: 'flex-start',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: RADIUS.button,
  },
});
