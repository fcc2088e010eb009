export default [
  {
    path: '/sign-in',
    title: 'account.signIn.title',
    signedOut: true,
    load: () => require('./SignInScreen').SignInScreen,
  },
  {
    path: '/sign-up',
    title: 'account.signUp.title',
    signedOut: true,
    load: () => require('./SignUpScreen').SignUpScreen,
  },
  {
    path: '/recover',
    title: 'account.recover.title',
    signedOut: true,
    load: () => require('./RecoverScreen').RecoverScreen,
  },
  {
    path: '/settings/password',
    title: 'account.password',
    search: 'password',
    load: () => require('./PasswordScreen').PasswordScreen,
  },
  {
    path: '/settings/passkeys',
    title: 'account.passkeys.title',
    search: 'passkeys',
    load: () => require('./PasskeysScreen').PasskeysScreen,
  },
  {
    path: '/settings/recovery-codes',
    title: 'account.codes.title',
    search: 'recoveryCodes',
    load: () => require('./RecoveryCodesScreen').RecoveryCodesScreen,
  },
  {
    path: '/settings/delete-account',
    title: 'account.delete.title',
    search: 'deleteAccount',
    load: () => require('./DeleteAccountScreen').DeleteAccountScreen,
  },
];
