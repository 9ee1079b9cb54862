/** Billing without a store: plans and status come from the server, whose operator sets them. */
export const createServerBilling = (api) => ({
  canPurchase: false,
  getPlans: api.billing.getPlans,
  getStatus: api.billing.getSubscription,
  restore: api.billing.getSubscription,
  purchase: async (plan) => {
    throw new Error(`Cannot purchase plan=${plan}: this build has no store`);
  },
});
