export default [
  {
    path: '/timer',
    title: 'timer.title',
    early: true,
    search: 'timer',
    load: () => require('./TimerScreen').TimerScreen,
  },
  { path: '/record', title: 'record.title', load: () => require('./QuickRecordScreen').QuickRecordScreen },
];
