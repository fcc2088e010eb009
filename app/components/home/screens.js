export default [
  { path: '/', title: 'tabs.home', early: true, load: () => require('./HomeScreen').HomeScreen },
  {
    path: '/follow-ups',
    title: 'followUps.title',
    search: 'followUps',
    load: () => require('./FollowUpsScreen').FollowUpsScreen,
  },
  { path: '/goal', title: 'goal.title', search: 'goal', load: () => require('./Goal').GoalScreen },
];
