import { ReportScreen, ReportsScreen } from '../../components/weeklyReport';

export default [
  { path: '/tools/weekly-report', title: 'weeklyReport.title', screen: ReportsScreen },
  { path: '/tools/weekly-report/:id', title: 'weeklyReport.title', screen: ReportScreen },
];
