import { useMutation, useQuery } from '@tanstack/react-query';

import { useIsOnline } from './syncQueries';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { showErrorToast } from '../services/toast';

/** `data` is `[{ id, price, currency }]`. */
export const usePlansQuery = () => {
  const { billing } = useServices();

  return useQuery({
    queryKey: ['billingPlans'],
    queryFn: () => billing.getPlans(),
    enabled: useIsOnline(),
    staleTime: 0,
  });
};

/** Stays pending until the changed subscription is pulled, so that screens show the new plan. */
const useBillingMutation = (callBilling) => {
  const { billing } = useServices();
  const { syncNow } = useSession();

  return useMutation({
    mutationFn: (variables) => callBilling(billing, variables),
    onSuccess: () => syncNow(),
    onError: showErrorToast,
  });
};

export const usePurchaseMutation = () =>
  useBillingMutation((billing, planId) => billing.purchase(planId));

/** Resolves to whether the account has Premium. */
export const useRestoreMutation = () =>
  useBillingMutation(async (billing) => {
    const { premiumUntil } = await billing.restore();
    return premiumUntil !== null && new Date().toISOString() < premiumUntil;
  });

export const useCancelSubscriptionMutation = () =>
  useBillingMutation((billing) => billing.cancel());
