import { entryDay } from '#domain/journal/entries.js';
import { StyleSheet } from 'react-native';
import { records } from '../../../stores/records';
import { go, Icon, Tap, Text, TOUCH, useColors, useT } from '../../../ui';
import { SPEECH } from './Speech';
import { useRecalledLine } from './useMemory';

/** Something that the companion remembers. It opens the day on which that was written. */
export function Recall({ recall, language }) {
  const t = useT();
  const { card } = useColors();
  const line = useRecalledLine(recall, language);
  if (!line) return null;
  return (
    <Tap
      label={t('journal.reflection.openDay', { line })}
      onPress={() => go(`/companion?day=${entryDay(records.get(recall.entryId))}`)}
      style={[SPEECH, styles.recall, { backgroundColor: card }]}
    >
      <Text>{line}</Text>
      <Icon name="time-outline" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  recall: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
