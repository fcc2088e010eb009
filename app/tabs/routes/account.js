import { RecoverScreen, SignInScreen, SignUpScreen } from '../../components/account';

export default [
  { path: '/sign-in', title: 'account.signIn.title', screen: SignInScreen },
  { path: '/sign-up', title: 'account.signUp.title', screen: SignUpScreen },
  { path: '/recover', title: 'account.recover.title', screen: RecoverScreen },
];
