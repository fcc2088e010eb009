export { useJournalLocked } from '../../stores/pin';
export { LockButton, PinGate } from './PinGate';
export { PinPrompt } from './PinPrompt';
