import { SubscriptionScreen } from '../../components/subscription';

export default [{ path: '/settings/subscription', title: 'subscription.title', screen: SubscriptionScreen }];
