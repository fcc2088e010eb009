export default [
  {
    path: '/sessions',
    title: 'sessions.title',
    search: 'sessions',
    load: () => require('./SessionsScreen').SessionsScreen,
  },
  {
    path: '/sessions/new',
    title: 'sessions.add',
    search: 'addSession',
    load: () => require('./AddSessionScreen').AddSessionScreen,
  },
  {
    path: '/sessions/:id',
    title: 'sessions.session',
    records: { id: 'session' },
    load: () => require('./SessionScreen').SessionScreen,
  },
];
