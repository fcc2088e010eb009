export default [{ path: '/search', title: 'search.title', load: () => require('./SearchScreen').SearchScreen }];
