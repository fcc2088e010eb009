import { POSE_BOX, POSES } from './art/poses';
import { Picture } from './Picture';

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
