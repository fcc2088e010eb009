export default [
  {
    path: '/settings/import',
    title: 'transfer.title',
    search: 'import',
    load: () => require('./ImportScreen').ImportScreen,
  },
  {
    path: '/settings/export',
    title: 'settings.export.title',
    search: 'export',
    load: () => require('./ExportScreen').ExportScreen,
  },
];
