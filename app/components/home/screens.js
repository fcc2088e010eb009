export default [
  { path: '/', title: 'tabs.home', load: () => require('./HomeScreen').HomeScreen },
  {
    path: '/follow-ups',
    title: 'followUps.title',
    search: 'followUps',
    load: () => require('./FollowUpsScreen').FollowUpsScreen,
  },
  { path: '/goal', title: 'goal.title', search: 'goal', load: () => require('./Goal').GoalScreen },
];
