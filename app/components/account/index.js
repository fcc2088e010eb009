export { AccountSection } from './AccountSection';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { PasskeysScreen } from './PasskeysScreen';
export { PasswordScreen } from './PasswordScreen';
export { RecoverScreen } from './RecoverScreen';
export { RecoveryCodesScreen } from './RecoveryCodesScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
