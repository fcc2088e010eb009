export { useJournalLocked } from '../../stores/pin';
export { LockButton } from './LockButton';
export { PinGate } from './PinGate';
export { PinPrompt } from './PinPrompt';
