export default [
  { path: '/settings/about', title: 'about.title', search: 'about', load: () => require('./AboutScreen').AboutScreen },
];
