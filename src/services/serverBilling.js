import { Linking, Platform } from 'react-native';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** Billing without a store: plans and status come from the server, whose operator sets them. */
export const createServerBilling = (api) => ({
  canPurchase: false,
  getPlans: api.billing.getPlans,
  getStatus: api.billing.getSubscription,
  restore: api.billing.getSubscription,
  purchase: async (plan) => {
    throw new Error(`Cannot purchase plan=${plan}: this build has no store`);
  },
  /** An app cannot end a store subscription; it can only open the page that does. */
  cancel: () => Linking.openURL(STORE_SUBSCRIPTIONS_URL),
});
