import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { atRest, svgOf } from './art/svg';
import { Markup } from './Markup';
import { Moving } from './Moving';
import { useReducedMotion } from './useReducedMotion';

function Layer({ drawing, within, unit, id }) {
  if (typeof drawing === 'string') {
    const svg = svgOf(drawing, within).replace(/ID/g, id);
    return (
      <View style={StyleSheet.absoluteFill}>
        <Markup svg={svg} width={within[2] * unit} height={within[3] * unit} />
      </View>
    );
  }

  const { parts, motion, pivot = [0, 0], box = within } = drawing;
  const [x, y, width, height] = box;
  const frame = {
    position: 'absolute',
    left: (x - within[0]) * unit,
    top: (y - within[1]) * unit,
    width: width * unit,
    height: height * unit,
    // Whole pixels: a phone's parser for this style does not read decimals.
    transformOrigin: `${Math.round((pivot[0] - x) * unit)}px ${Math.round((pivot[1] - y) * unit)}px`,
  };
  return (
    <Moving motion={motion} style={frame}>
      {parts.map((part, index) => (
        <Layer key={index} drawing={part} within={box} unit={unit} id={id} />
      ))}
    </Moving>
  );
}

/** A square drawing. It is decoration, so screen readers and touches pass it by. */
export const Picture = memo(function Picture({ drawing, box, size, still, testID }) {
  const id = useId().replace(/\W/g, '');
  const motionless = useReducedMotion() || still;
  return (
    <View aria-hidden testID={testID} style={[styles.picture, { width: size, height: size }]}>
      <Layer drawing={motionless ? atRest(drawing) : drawing} within={box} unit={size / box[2]} id={id} />
    </View>
  );
});

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
