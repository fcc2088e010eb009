import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const INK = '#2B2340';

// From night to sunshine. No mood is red: a bad day is not an error.
const FACES = {
  1: {
    color: '#A79DF2',
    lines: 'M10.5 22q3.5 1 6-2M29.5 22q-3.5 1-6-2M15.5 31q4.5-5 9 0',
    extra: ['M10.5 25c3 3.6 2 5.6 0 5.6s-3-2 0-5.6Z', '#E9F4FF'],
  },
  2: { color: '#84BDF7', eyes: true, lines: 'M16.5 29.5q3.5-2.6 7 0' },
  3: { color: '#8FD8CF', eyes: true, lines: 'M16.5 28.5h7' },
  4: { color: '#B4E07E', eyes: true, lines: 'M15.5 27q4.5 4.6 9 0' },
  5: {
    color: '#FFD04D',
    lines: 'M10.5 21.5q3-4.5 6 0M23.5 21.5q3-4.5 6 0',
    extra: ['M14.5 25.5h11c0 8.5-11 8.5-11 0Z', INK],
  },
};

// A head with the companion's ears.
const HEAD =
  'M20 7c10 0 18 7 18 16.5S30 38 20 38 2 33 2 23.5 10 7 20 7ZM8.5 2.5a6.2 6.2 0 0 1 0 12.4 6.2 6.2 0 0 1 0-12.4ZM31.5 2.5a6.2 6.2 0 0 1 0 12.4 6.2 6.2 0 0 1 0-12.4Z';
const EYES = 'M13.5 20.6v1M26.5 20.6v1';

/** The colour of a mood, or of the one nearest to an average. */
export const moodColor = (mood) => FACES[Math.round(mood)].color;

/** It is decoration: the words or the control around it name the mood. */
export const MoodFace = memo(function MoodFace({ mood, size = 28 }) {
  const { color, eyes, lines, extra } = FACES[Math.round(mood)];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d={HEAD} fill={color} />
        {eyes && <Path d={EYES} stroke={INK} strokeWidth={4} strokeLinecap="round" />}
        <Path d={lines} fill="none" stroke={INK} strokeWidth={2.2} strokeLinecap="round" />
        {extra && <Path d={extra[0]} fill={extra[1]} />}
      </Svg>
    </View>
  );
});
