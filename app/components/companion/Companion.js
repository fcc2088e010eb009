import { View } from 'react-native';
import { POSE_BOX, POSES } from './art/poses';
import { Picture } from './Picture';
import { FIRE, SCENE_BOX, SEAT } from './art/fire';

/** At this size or less, as in a list's rows, motion could hardly be seen and would only cost. */
const AVATAR_SIZE = 48;

/** Poses: idle, reading, campfire, resting, glad, listening. */
export function Companion({ pose = 'idle', size = 96 }) {
  return (
    <Picture
      key={pose}
      drawing={POSES[pose]}
      box={POSE_BOX}
      size={size}
      still={size <= AVATAR_SIZE}
      testID={`companion-${pose}`}
    />
  );
}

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
