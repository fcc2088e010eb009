import { signInSchema } from '#domain/accounts.js';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { signIn } from '../../api/auth';
import { isGone } from '../../api/erase';
import { passkeysWork } from '../../api/passkeys';
import { canChooseServer } from '../../device/server';
import { account, localAccounts } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { Button, go, Inline, Notice, Screen, Stack, Text, useT } from '../../ui';
import { Companion } from '../companion';
import { EmailField, PasswordField, Submit } from './fields';
import { GuestButton, TakeAlongSwitch } from './Guest';
import { KeptAccounts } from './KeptAccounts';
import { useFetched } from './problems';
import { ServerSection } from './ServerSection';
import { useAccountForm } from './useAccountForm';

/** Signing in again is no use to a student whose account was deleted, or lost in a restore. */
function Refused({ local }) {
  const t = useT();
  const { data: gone } = useFetched('gone', () => Boolean(local?.userId) && isGone(local));
  return <Notice message={t(gone ? 'account.signIn.gone' : 'account.signIn.refused')} />;
}

export function SignInScreen() {
  const t = useT();
  const { refused, deleted } = useDeviceValue(account);
  const last = useDeviceValue(localAccounts, (all) => all[0]);
  // A deletion whose reply was lost also ends in a refused token.
  const wasRefused = refused && !last?.deletingSince;
  const password = useRef();
  const form = useAccountForm({
    initialValues: { email: (wasRefused && last?.email) || '', password: '' },
    schema: signInSchema,
    send: signIn,
  });

  return (
    <Screen>
      <Stack gap={20} style={styles.column}>
        <Stack gap={4} style={styles.welcome}>
          <Companion pose="reading" size={112} />
          <Text heading center variant="title">
            {t('common.appName')}
          </Text>
          <Text center variant="callout" tone="secondary">
            {t('account.tagline')}
          </Text>
        </Stack>
        {wasRefused && <Refused local={last} />}
        {deleted && <Notice tone="good" message={t('account.delete.done')} />}
        {!wasRefused && <GuestButton />}
        <Stack>
          <EmailField {...form.field('email')} enterKeyHint="next" onSubmit={() => password.current.focus()} />
          <PasswordField {...form.field('password')} ref={password} enterKeyHint="go" onSubmit={form.submit} />
        </Stack>
        <TakeAlongSwitch />
        <Stack gap={8}>
          <Submit form={form} label={t('account.signIn.title')} />
          {passkeysWork() && (
            <Button
              kind="outlined"
              icon="key-outline"
              label={t('account.usePasskey')}
              busy={form.prompting}
              onPress={form.sendPasskey}
            />
          )}
          <Inline wrap style={styles.links}>
            <Button kind="plain" label={t('account.signUp.link')} onPress={() => go('/sign-up')} style={styles.link} />
            <Button kind="plain" label={t('account.recover.link')} onPress={() => go('/recover')} style={styles.link} />
          </Inline>
        </Stack>
        {canChooseServer && <ServerSection />}
        <KeptAccounts link="/kept-records" title={t('account.local.title')} />
        {wasRefused && <GuestButton />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  welcome: { alignItems: 'center' },
  link: { maxWidth: '100%' },
  links: { justifyContent: 'space-evenly' },
});
