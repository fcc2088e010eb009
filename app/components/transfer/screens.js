export default [
  {
    path: '/settings/import',
    title: 'transfer.title',
    search: 'import',
    load: () => require('./TransferScreen').TransferScreen,
  },
];
