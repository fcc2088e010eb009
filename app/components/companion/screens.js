export default [
  {
    path: '/companion/name',
    title: 'companion.settings',
    search: 'companionName',
    load: () => require('./NameScreen').NameScreen,
  },
];
