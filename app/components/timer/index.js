export { QuickRecordScreen } from './QuickRecordScreen';
export { StartPanel } from './StartPanel';
export { TimerBar } from './TimerBar';
export { TimerKeeper } from './TimerKeeper';
export { TimerScreen } from './TimerScreen';
export { useStartTimer } from './actions';
