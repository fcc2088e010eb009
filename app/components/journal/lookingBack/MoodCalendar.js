import { StyleSheet, View } from 'react-native';
import { Icon, MonthGrid, useColors, useT } from '../../../ui';
import { MoodFace } from '../../mood';
import { moodWord } from '../words';

const FACE = 26;

/** A face on each day that has a mood, and a page on one that has only words. Other days keep the place with a disc. */
export function MoodCalendar({ written, moods, ...props }) {
  const t = useT();
  const { card } = useColors();

  function describe(day) {
    const mood = moods[day];
    const page = written.has(day) && <Icon name="document-text-outline" size={16} tone="secondary" />;
    return {
      label: mood ? moodWord(t, mood) : page && t('journal.back.wordsOnly'),
      mark: (
        <View style={[styles.mark, !mood && { backgroundColor: card }]}>
          {mood ? <MoodFace mood={mood} size={FACE} /> : page}
        </View>
      ),
    };
  }

  return <MonthGrid describe={describe} {...props} />;
}

const styles = StyleSheet.create({
  mark: {
    width: FACE,
    height: FACE,
    marginBottom: 8,
    borderRadius: FACE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
