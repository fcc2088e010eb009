export { AfterSessionMood } from './AfterSessionMood';
export { FeelingPicker } from './FeelingPicker';
export { moodColor, MoodFace } from './MoodFace';
export { MoodPicker } from './MoodPicker';
