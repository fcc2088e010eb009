import { View } from 'react-native';
import { FIRE, SCENE_BOX, SEAT } from './art/fire';
import { Companion } from './Companion';
import { Picture } from './Picture';

/** A square night scene whose edges fade out. It wants a dark ground behind it, at best `NIGHT`. */
export function Campfire({ size = 320 }) {
  const [left, top, side] = SEAT.map((length) => (length * size) / SCENE_BOX[2]);
  return (
    <View style={{ width: size, height: size }}>
      <Picture drawing={FIRE} box={SCENE_BOX} size={size} testID="campfire" />
      <View style={{ position: 'absolute', left, top }}>
        <Companion pose="campfire" size={side} />
      </View>
    </View>
  );
}
