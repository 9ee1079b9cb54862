const MONTHS_PER_YEAR = 12;

/**
 * Returns 'free', 'active', 'past_due', 'canceled' or 'expired'. Premium ends at `premiumUntil`,
 * which can be before the server's job marks the record as expired.
 */
export const getSubscriptionState = (subscription, isPremium) => {
  if (subscription === null || subscription.plan === 'free') return 'free';
  return isPremium ? subscription.status : 'expired';
};

export const getMonthlyPrice = ({ id, price }) =>
  id === 'annual' ? price / MONTHS_PER_YEAR : price;

/** Returns the whole percentage that `plan` saves over the monthly one in `plans`, or 0. */
export const getSavingPercent = (plan, plans) => {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (!monthlyPlan?.price) return 0;

  return Math.max(Math.round((1 - getMonthlyPrice(plan) / monthlyPlan.price) * 100), 0);
};

/** Formats in the phone's locale. `currency` is an ISO 4217 code. */
export const formatPrice = ({ price, currency }) =>
  new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
