import { markedPieces } from '#domain/essay/corrections.js';
import { Text } from '../../../ui';
import { Added, Flagged, Removed } from '../marks';

function Mark({ correction: { quote, replacement }, choice, ...props }) {
  if (choice === 'dismissed') return <Text {...props}>{quote}</Text>;
  if (choice !== 'accepted')
    return (
      <Flagged testID="flagged" {...props}>
        {quote}
      </Flagged>
    );
  return replacement ? <Added {...props}>{replacement}</Added> : <Removed {...props}>{quote}</Removed>;
}

/**
 * A `part` of the essay (see `markedPieces`) with its corrections marked, and the accepted ones made.
 * Tapping a mark is a shortcut: each correction also has a row, for keyboards and screen readers.
 */
export const MarkedText = ({ essay, part, choices, onOpen, ...props }) => (
  <Text {...props}>
    {markedPieces(essay, part).map(({ start, text, correction }) =>
      correction ? (
        <Mark key={start} correction={correction} choice={choices[start]} onPress={() => onOpen(correction)} />
      ) : (
        text
      ),
    )}
  </Text>
);
