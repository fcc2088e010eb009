export { useJournalLocked } from '../../stores/pin';
export { PinGate } from './PinGate';
export { PinScreen } from './PinScreen';
