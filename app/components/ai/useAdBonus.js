import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { claimAdBonus } from '../../api/ai';
import { errorCode } from '../../api/http';
import { newId } from '../../device/newId';
import { rewardedAd } from '../../device/rewardedAd';
import { toast, translate } from '../../ui';
import { useQuotaUpdate } from './useQuota';

const REFUSALS = ['ad_limit', 'no_ads'];

/** Shows an ad and claims its credit. If the claim is lost, the next tap sends it again without another ad. */
export function useAdBonus() {
  const updateQuota = useQuotaUpdate();
  const unclaimed = useRef(null);

  async function watchAndClaim() {
    if (!unclaimed.current && !(await rewardedAd.show()).completed) return toast(translate('ai.ad.unfinished'));
    unclaimed.current ??= newId();
    await updateQuota(await claimAdBonus(unclaimed.current));
    unclaimed.current = null;
    toast(translate(rewardedAd.local ? 'ai.ad.addedLocally' : 'ai.ad.added'));
  }

  function onError(error) {
    const refused = REFUSALS.includes(errorCode(error));
    if (refused) updateQuota();
    toast(translate(refused ? 'ai.ad.noMore' : 'ai.ad.failed'));
  }

  const { mutate, isPending } = useMutation({ mutationFn: watchAndClaim, networkMode: 'always', onError });
  return { watch: () => mutate(), busy: isPending };
}
