import { signedOutScreens } from '../components/account/screens';
import { Navigation } from './Navigation';

const TABS = [{ name: 'account', screens: signedOutScreens }];

export const SignedOut = () => <Navigation tabs={TABS} />;
