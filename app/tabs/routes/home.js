import { FollowUpsScreen, HomeScreen } from '../../components/home';

export default [
  { path: '/', title: 'tabs.home', screen: HomeScreen },
  { path: '/follow-ups', title: 'followUps.title', screen: FollowUpsScreen },
];
