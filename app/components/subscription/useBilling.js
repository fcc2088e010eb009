import { useMutation, useQuery } from '@tanstack/react-query';
import noop from 'lodash/noop.js';
import { endTestSubscription, sendReceipt } from '../../api/ai';
import { refreshUser } from '../../api/profile';
import { billing } from '../../device/billing';
import { toast, translate } from '../../ui';
import { useQuotaUpdate } from '../ai';

const PLAN = 'monthly';

const redeem = ({ receipt }) => receipt && sendReceipt(receipt);

// Each gives the new quota, or nothing when there was no receipt.
const ACTIONS = {
  purchase: () => billing.purchase(PLAN).then(redeem),
  restore: () => billing.restore().then(redeem),
  end: endTestSubscription,
};

/** `store` is the connected store or null, `act` takes purchase, restore or end, and `busy` names the one at work. */
export function useBilling() {
  const updateQuota = useQuotaUpdate();
  const status = useQuery({ queryKey: ['billing'], queryFn: billing.getStatus, networkMode: 'always' });

  async function perform(action) {
    const quota = await ACTIONS[action]();
    if (!quota) return action === 'restore' && toast(translate('subscription.nothingToRestore'));
    await updateQuota(quota);
    toast(translate(`subscription.now.${quota.tier}`));
    refreshUser().catch(noop);
  }

  const { mutate, isPending, isError, variables } = useMutation({ mutationFn: perform, networkMode: 'always' });
  return { store: status.data?.store, act: mutate, busy: isPending && variables, failed: isError };
}
