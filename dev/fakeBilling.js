import { createServerBilling } from '../src/services/serverBilling';

/** Billing whose purchase activates the subscription through a route of the dev server. */
export const createFakeBilling = (api) => ({
  ...createServerBilling(api),
  canPurchase: true,
  purchase: (plan) => api.sendRequest({ method: 'POST', url: '/dev/subscription', data: { plan } }),
});
