export default [
  {
    path: '/tools/weekly-report',
    title: 'weeklyReport.title',
    search: 'weeklyReport',
    load: () => require('./ReportsScreen').ReportsScreen,
  },
  {
    path: '/tools/weekly-report/:id',
    title: 'weeklyReport.title',
    records: { id: 'weeklyReport' },
    load: () => require('./ReportScreen').ReportScreen,
  },
];
