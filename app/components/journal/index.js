export { EntryScreen } from './EntryScreen';
export { JournalScreen } from './JournalScreen';
export { LookingBackScreen } from './lookingBack/LookingBackScreen';
