export default [
  {
    path: '/companion/name',
    title: 'companion.title',
    search: 'companionName',
    load: () => require('./NameScreen').NameScreen,
  },
];
