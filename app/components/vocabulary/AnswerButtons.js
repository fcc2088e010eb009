import { ANSWERS, nextInterval } from '#domain/vocabulary/schedule.js';
import { StyleSheet, View } from 'react-native';
import { RADIUS, Tap, Text, useColors, useLayout, useT } from '../../ui';

const TONES = { again: 'error', hard: 'warning', good: 'good', easy: 'primary' };

/** Again, Hard, Good and Easy, each with the days until the card would come back. */
export function AnswerButtons({ card, onAnswer }) {
  const t = useT();
  const { card: ground } = useColors();
  const { cramped } = useLayout();
  return (
    <View style={styles.answers}>
      {ANSWERS.map((answer) => {
        const label = t(`vocabulary.review.${answer}`);
        const days = t('vocabulary.review.days', { count: nextInterval(card, answer) });
        return (
          <Tap
            key={answer}
            label={`${label}, ${days}`}
            onPress={() => onAnswer(answer)}
            style={[styles.answer, { backgroundColor: ground, flexBasis: cramped ? '40%' : '20%' }]}
          >
            <Text center bold variant="callout" tone={TONES[answer]}>
              {label}
            </Text>
            <Text center variant="footnote" tone="secondary">
              {days}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  answer: { flexGrow: 1, minHeight: 54, justifyContent: 'center', padding: 4, borderRadius: RADIUS.button },
});
