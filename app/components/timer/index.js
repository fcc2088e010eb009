export { StartPanel } from './StartPanel';
export { TimerBar } from './TimerBar';
export { TimerKeeper } from './TimerKeeper';
export { startTimer } from './actions';
