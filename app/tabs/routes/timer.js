import { QuickRecordScreen, TimerScreen } from '../../components/timer';

export default [
  { path: '/timer', title: 'timer.title', screen: TimerScreen },
  { path: '/record', title: 'record.title', screen: QuickRecordScreen },
];
