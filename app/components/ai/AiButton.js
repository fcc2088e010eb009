import { costOf } from '#domain/quota.js';
import { askToSignIn } from '../../api/session';
import { useOnline } from '../../device/network';
import { useIsGuest } from '../../stores/account';
import { Button, ButtonRow, confirm, Stack, Text, trySaving, useT } from '../../ui';
import { useQuota } from './useQuota';

const WORTH_RETRYING = [
  'timeout',
  'offline',
  'busy',
  'unavailable',
  'model_unavailable',
  'model_error',
  'model_failed',
  'invalid_reply',
  'cancelled',
  'internal',
  'unknown',
];

/** A refusal's words are `errors.<its code>`, or else the server's own. */
function wordsFor({ code, message }, t) {
  const other = t(`errors.${code}`, { defaultValue: message ?? t('ai.problems.unknown') });
  return t(`ai.problems.${code}`, { defaultValue: other });
}

function GuestButton({ label, kind, style }) {
  const t = useT();
  async function explain() {
    const [title, message, action] = ['needed', 'why', 'signIn'].map((name) => t(`account.guest.${name}`));
    if (await confirm({ title, message, action })) await trySaving(askToSignIn);
  }
  const words = t('ai.priced', { action: label, cost: t('account.guest.ai') });
  return <Button icon="sparkles-outline" kind={kind} label={words} style={style} onPress={explain} />;
}

/**
 * The button of a `useAiTask`: its cost, "Needs connection", Cancel while it works, and what went wrong. `onPress`
 * calls `task.run`, for "Try again" too. Too few credits do not disable it, since some answers are free: keep a
 * `QuotaBanner` near it. `free` says so in place of the cost. Other props go to the Button.
 */
export function AiButton({ task, label, busyLabel, free, cost = costOf(task.path), disabled, ...props }) {
  const t = useT();
  const online = useOnline();
  const { quota } = useQuota();
  if (useIsGuest()) return <GuestButton label={label} {...props} />;

  if (task.busy) {
    return (
      <Stack gap={8}>
        {task.place ? (
          <Text role="status" variant="callout" tone="secondary">
            {task.place === 1 ? t('ai.placeNext') : t('ai.place', { place: task.place })}
          </Text>
        ) : null}
        <ButtonRow>
          <Button busy kind={props.kind} label={busyLabel ?? t('ai.working')} />
          <Button kind="outlined" label={t('common.cancel')} onPress={task.cancel} />
        </ButtonRow>
      </Stack>
    );
  }

  const toppedUp = task.problem?.code === 'quota_exhausted' && quota?.creditsLeft >= cost;
  const problem = online && !toppedUp && task.problem;
  const action = WORTH_RETRYING.includes(problem?.code) ? t('common.tryAgain') : label;
  const price = free ? t('ai.free') : cost && t('ai.credits', { count: cost });
  const priced = price ? t('ai.priced', { action, cost: price }) : action;
  return (
    <Stack gap={8}>
      {problem ? (
        <Text role="alert" variant="callout" tone="error">
          {wordsFor(problem, t)}
        </Text>
      ) : null}
      <Button
        icon={online ? 'sparkles-outline' : 'cloud-offline-outline'}
        label={online ? priced : t('common.needsConnection')}
        name={online ? undefined : `${label}, ${t('common.needsConnection')}`}
        disabled={disabled || !online}
        {...props}
      />
    </Stack>
  );
}
