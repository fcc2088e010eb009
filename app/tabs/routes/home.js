import { HomeScreen } from '../../components/home';

export default [{ path: '/', title: 'tabs.home', screen: HomeScreen }];
