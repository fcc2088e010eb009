import { PASSWORD_MIN } from '#domain/accounts.js';
import { useState } from 'react';
import { Button, Field, IconButton, Text, useT } from '../../ui';

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export function EmailField(props) {
  const t = useT();
  return <Field label={t('account.email')} inputMode="email" autoComplete="username" {...VERBATIM} {...props} />;
}

/** `isNew` lets a password manager offer one, and says how long it must be. */
export function PasswordField({ isNew, ...props }) {
  const t = useT();
  const [visible, setVisible] = useState(false);
  return (
    <Field
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint', { min: PASSWORD_MIN }) : undefined}
      secureTextEntry={!visible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          tone="secondary"
          label={t(visible ? 'account.hide' : 'account.show')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}

/** A form's main button, under the reason why its last try failed. */
export const Submit = ({ form, ...props }) => (
  <>
    {form.problem && (
      <Text center role="alert" variant="footnote" tone="error">
        {form.problem}
      </Text>
    )}
    <Button busy={form.isSubmitting} onPress={form.submit} {...props} />
  </>
);
