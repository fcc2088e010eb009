import { NameScreen } from '../../components/companion';

export default [{ path: '/companion/name', title: 'companion.title', screen: NameScreen }];
