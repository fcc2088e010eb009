const needingAccount = (screen) => require('./NeedsAccount').needingAccount(screen);

/** The screens before sign-in, which open on the first. */
export const signedOutScreens = [
  {
    path: '/sign-in',
    early: true,
    title: 'account.signIn.title',
    load: () => require('./SignInScreen').SignInScreen,
  },
  {
    path: '/sign-up',
    title: 'account.signUp.title',
    load: () => require('./SignUpScreen').SignUpScreen,
  },
  {
    path: '/recover',
    title: 'account.recover.title',
    load: () => require('./RecoverScreen').RecoverScreen,
  },
  {
    path: '/kept-records',
    title: 'account.local.title',
    load: () => require('./KeptRecordsScreen').KeptRecordsScreen,
  },
];

export default [
  {
    path: '/settings/kept-records',
    title: 'account.local.title',
    load: () => needingAccount(require('./KeptRecordsScreen').KeptRecordsScreen),
  },
  {
    path: '/settings/profile',
    title: 'account.profile.title',
    search: 'profile',
    load: () => needingAccount(require('./ProfileScreen').ProfileScreen),
  },
  {
    path: '/settings/devices',
    title: 'account.devices.title',
    search: 'devices',
    load: () => needingAccount(require('./DevicesScreen').DevicesScreen),
  },
  {
    path: '/settings/password',
    title: 'account.password',
    search: 'password',
    load: () => needingAccount(require('./PasswordScreen').PasswordScreen),
  },
  {
    path: '/settings/passkeys',
    title: 'account.passkeys.title',
    search: 'passkeys',
    load: () => needingAccount(require('./PasskeysScreen').PasskeysScreen),
  },
  {
    path: '/settings/recovery-codes',
    title: 'account.codes.title',
    search: 'recoveryCodes',
    load: () => needingAccount(require('./RecoveryCodesScreen').RecoveryCodesScreen),
  },
  {
    path: '/settings/delete-account',
    title: 'account.delete.title',
    search: 'deleteAccount',
    load: () => needingAccount(require('./DeleteAccountScreen').DeleteAccountScreen),
  },
];
