import { createServerBilling } from '../src/services/serverBilling';

/** Billing that activates and cancels the subscription through a route of the dev server. */
export const createFakeBilling = (api) => {
  const serverBilling = createServerBilling(api);
  const setSubscription = (data) =>
    api.sendRequest({ method: 'POST', url: '/dev/subscription', data });

  const cancel = async () => {
    const { plan, periodEnd } = await serverBilling.getStatus();
    await setSubscription({ plan, periodEnd, status: 'canceled' });
  };

  return {
    ...serverBilling,
    canPurchase: true,
    purchase: (plan) => setSubscription({ plan }),
    cancel,
  };
};
