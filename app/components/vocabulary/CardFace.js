import { textLength } from '#domain/text.js';
import { CORRECTIONS_DECK_ID } from '#domain/vocabulary/corrections.js';
import { StyleSheet } from 'react-native';
import { Card, Stack, Text, useLayout, useT } from '../../ui';

const LONGEST_LARGE_TERM = 14;

function Lines({ title, lines }) {
  if (!lines?.length) return null;
  return (
    <Stack gap={4}>
      <Text heading bold variant="footnote" tone="secondary">
        {title}
      </Text>
      {lines.map((line, at) => (
        <Text key={at}>{line}</Text>
      ))}
    </Stack>
  );
}

/** A card's term and, once it is `turned`, everything else. The reading is on the back, as it is part of the answer. */
export function CardFace({ card, turned, onBackLayout }) {
  const t = useT();
  const { cramped } = useLayout();
  const { deckId, term, reading, meaning, examples, collocations } = card;
  const [answer, ...remarks] = meaning.trim().split('\n');
  return (
    <Stack aria-live="polite">
      <Card style={styles.front}>
        {deckId === CORRECTIONS_DECK_ID && (
          <Text center variant="callout" tone="secondary">
            {t('vocabulary.review.fix')}
          </Text>
        )}
        <Text center variant={cramped || textLength(term) > LONGEST_LARGE_TERM ? 'title' : 'large'}>
          {term}
        </Text>
      </Card>
      {turned && (
        <Card style={styles.back} onLayout={onBackLayout}>
          <Stack gap={4}>
            {reading ? <Text tone="secondary">{reading}</Text> : null}
            <Text variant="headline">{answer}</Text>
            {remarks.length > 0 && <Text>{remarks.join('\n')}</Text>}
          </Stack>
          <Lines title={t('vocabulary.card.examples')} lines={examples} />
          <Lines title={t('vocabulary.card.collocations')} lines={collocations} />
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  front: { minHeight: 180, justifyContent: 'center', gap: 8 },
  back: { gap: 16 },
});
