import { useOnline } from '../../device/network';
import { Button, Empty, Loading, Notice, Row, Screen, Section, Stack, useFormat, useT } from '../../ui';
import { useQuota } from '../ai';
import { useBilling } from './useBilling';

function Actions({ quota }) {
  const t = useT();
  const online = useOnline();
  const { store, act, busy, failed } = useBilling();
  const testing = !store && quota.offer.testPurchases;
  const subscribed = quota.tier === 'sub';

  if (!store && !testing) {
    return !subscribed && <Notice title={t('subscription.noStore')} message={t('subscription.noStoreDetail')} />;
  }

  const button = (action, kind) => (
    <Button
      kind={kind}
      label={t(`subscription.${action}`)}
      busy={busy === action}
      disabled={!online || Boolean(busy)}
      onPress={() => act(action)}
    />
  );
  return (
    <Stack>
      {testing && <Notice title={t('subscription.test')} message={t('subscription.testDetail')} />}
      {failed && <Notice tone="error" message={t('subscription.failed')} />}
      {!online && <Notice tone="warning" icon="cloud-offline-outline" message={t('common.needsConnection')} />}
      {!subscribed && button('purchase', 'filled')}
      {!subscribed && button('restore', 'plain')}
      {subscribed && testing && button('end', 'outlined')}
    </Stack>
  );
}

function Unknown({ failed, refresh }) {
  const t = useT();
  const online = useOnline();
  if (online && !failed) return <Loading />;
  return (
    <Empty icon="cloud-offline-outline" title={t('common.needsConnection')} message={t('subscription.unknown')}>
      {online && <Button kind="outlined" label={t('common.tryAgain')} onPress={refresh} />}
    </Empty>
  );
}

export function SubscriptionScreen() {
  const t = useT();
  const format = useFormat();
  const { quota, failed, refresh } = useQuota();
  if (!quota) {
    return (
      <Screen>
        <Unknown failed={failed} refresh={refresh} />
      </Screen>
    );
  }

  const { tier, creditsLeft, renewsOn, offer } = quota;
  return (
    <Screen>
      <Section title={t('subscription.yours')}>
        <Row title={t('subscription.plan')} value={t(`subscription.tiers.${tier}`)} />
        <Row title={t('subscription.creditsLeft')} value={String(creditsLeft)} />
        <Row title={t('subscription.renews')} value={format.shortDay(renewsOn)} />
      </Section>
      <Section title={t('subscription.offer')} note={t('subscription.alwaysFree')}>
        <Row
          icon="sparkles-outline"
          title={t('subscription.credits', { count: offer.subscriberCredits })}
          detail={t('subscription.creditsDetail', { count: offer.freeCredits })}
        />
        {offer.ads && <Row icon="eye-off-outline" title={t('subscription.noAds')} />}
      </Section>
      <Actions quota={quota} />
    </Screen>
  );
}
