import { PinScreen } from '../../components/privacy';

export default [{ path: '/settings/pin', title: 'privacy.title', screen: PinScreen }];
