export default [
  {
    path: '/stats/:tab?',
    title: 'tabs.stats',
    views: [
      { path: '/stats/calendar', title: 'stats.tabs.calendar', search: 'calendar' },
      { path: '/stats/hourly', title: 'stats.tabs.hourly', search: 'hourly' },
      { path: '/stats/subjects', title: 'stats.tabs.subjects', search: 'subjectStats' },
      { path: '/stats/radar', title: 'stats.tabs.radar', search: 'radar' },
      { path: '/stats/matrix', title: 'stats.tabs.matrix', search: 'matrix' },
    ],
    load: () => require('./StatsScreen').StatsScreen,
  },
];
