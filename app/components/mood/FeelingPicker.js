import { HARD_FEELINGS, PLEASANT_FEELINGS } from '#domain/journal/feelings.js';
import xor from 'lodash/xor.js';
import { Chip, Inline, Labelled, useT } from '../../ui';

const GROUPS = [
  ['pleasant', PLEASANT_FEELINGS],
  ['hard', HARD_FEELINGS],
];

/** Any number of feeling words. Those that suit `mood` come first. */
export function FeelingPicker({ value, onChange, mood }) {
  const t = useT();
  const groups = mood && mood < 3 ? [...GROUPS].reverse() : GROUPS;
  return groups.map(([group, feelings]) => (
    <Labelled key={group} label={t(`mood.groups.${group}`)}>
      <Inline wrap gap={6}>
        {feelings.map((feeling) => (
          <Chip
            key={feeling}
            label={t(`mood.feelings.${feeling}`)}
            checked={value.includes(feeling)}
            onPress={() => onChange(xor(value, [feeling]))}
          />
        ))}
      </Inline>
    </Labelled>
  ));
}
