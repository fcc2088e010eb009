import { StyleSheet } from 'react-native';
import { Card, Icon, RADIUS, Stack, Tap, Text, TOUCH, useColors, useT } from '../../ui';

const MARKS = {
  right: { icon: 'checkmark-circle', tone: 'good' },
  wrong: { icon: 'close-circle', tone: 'error' },
  plain: { icon: 'ellipse-outline', tone: 'secondary' },
};

function Option({ text, mark, chosen, onPress }) {
  const colors = useColors();
  const { icon, tone } = MARKS[mark];
  const look = { backgroundColor: colors.raised, borderColor: mark === 'plain' ? colors.raised : colors[tone] };
  return (
    <Tap role="radio" label={text} checked={chosen} onPress={onPress} style={[styles.option, look]}>
      <Icon name={icon} tone={tone} />
      <Text style={styles.words}>{text}</Text>
    </Tap>
  );
}

/** The first tap is the answer, and brings out the explanation. */
export function Question({ title, item, chosen, onChoose }) {
  const t = useT();
  const { stem, options, answer, explanation } = item;
  const answered = chosen != null;
  const isRight = chosen === answer;
  const markOf = (option) => (answered && option === answer ? 'right' : option === chosen ? 'wrong' : 'plain');

  return (
    <Card role="group" aria-label={title}>
      <Stack gap={4}>
        <Text heading bold variant="footnote" tone="secondary">
          {title}
        </Text>
        <Text>{stem}</Text>
      </Stack>
      <Stack role="radiogroup" aria-label={stem} gap={8}>
        {options.map((option, at) => (
          <Option
            key={at}
            text={option}
            mark={markOf(option)}
            chosen={option === chosen}
            onPress={() => answered || onChoose(option)}
          />
        ))}
      </Stack>
      {answered && (
        <Stack role="alert" gap={4}>
          <Text variant="headline" tone={isRight ? 'good' : 'text'}>
            {isRight ? t('questions.right') : t('questions.notQuite', { answer })}
          </Text>
          <Text selectable>{explanation}</Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With no minimum width, a word too long for the row breaks and is not clipped.
  words: { flex: 1, minWidth: 0 },
  option: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.group,
    borderWidth: 1.5,
  },
});
