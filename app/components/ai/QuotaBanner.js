import { adsNeeded } from '#domain/quota.js';
import { useOnline } from '../../device/network';
import { useIsGuest } from '../../stores/account';
import { Button, go, Icon, Inline, Notice, Stack, Text, useFormat, useT } from '../../ui';
import { ModelsBanner } from './ModelsBanner';
import { useAdBonus } from './useAdBonus';
import { useQuota } from './useQuota';

function Offers({ quota, cost }) {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  const ad = useAdBonus();
  const needed = adsNeeded(quota.creditsLeft, cost);
  const byAds = needed <= quota.adsLeftToday ? t('ai.ad.needed', { count: needed }) : t('ai.ad.tomorrow');
  const renews = t('ai.renews', { count: quota.limit, date: format.shortDay(quota.renewsOn) });
  const message = [quota.ads && byAds, quota.limit > 0 && renews].filter(Boolean).join('\n');

  return (
    <Notice icon="sparkles-outline" title={t('ai.left', { count: quota.creditsLeft })} message={message}>
      {quota.tier === 'free' && (
        <Stack gap={4}>
          {quota.adsLeftToday > 0 && (
            <Button kind="outlined" label={t('ai.ad.watch')} disabled={!online} busy={ad.busy} onPress={ad.watch} />
          )}
          <Button kind="plain" label={t('ai.subscribe')} onPress={() => go('/settings/subscription')} />
        </Stack>
      )}
    </Notice>
  );
}

function Balance({ cost = 1, afterRefusalOf: task }) {
  const t = useT();
  const online = useOnline();
  const { quota, failed } = useQuota();
  const isGuest = useIsGuest();
  const asked = !task || task.problem?.code === 'quota_exhausted';
  if (asked && quota && quota.creditsLeft < cost) return <Offers quota={quota} cost={cost} />;

  const unknown = t(isGuest ? 'account.guest.aiBanner' : failed || !online ? 'ai.leftUnknown' : 'ai.leftLoading');
  return (
    <Inline gap={6}>
      <Icon name="sparkles-outline" size={15} tone="secondary" />
      <Text variant="footnote" tone="secondary">
        {quota ? t('ai.left', { count: quota.creditsLeft }) : unknown}
      </Text>
    </Inline>
  );
}

/**
 * The balance, as one quiet line, and the server's download of its models while there is one. Below `cost` it adds the
 * offers: ads, with how many it would take, and a subscription. Given a task as `afterRefusalOf`, it holds them back
 * until that is refused, so that no one is sold to as they write.
 */
export function QuotaBanner(props) {
  return (
    <>
      <Balance {...props} />
      <ModelsBanner />
    </>
  );
}
