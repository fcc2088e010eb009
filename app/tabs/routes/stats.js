import { StatsScreen } from '../../components/stats';

export default [{ path: '/stats/:tab?', title: 'tabs.stats', screen: StatsScreen }];
