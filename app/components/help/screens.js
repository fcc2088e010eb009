export default [
  { path: '/help', title: 'help.title', early: true, search: 'help', load: () => require('./HelpScreen').HelpScreen },
];
