import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { getSubscription, getUser, updateUser } from '../repositories/users';
import { useClockStore } from '../store/clockStore';

export const useUserQuery = () => useLocalQuery({ queryKey: ['user'], read: getUser });

export const useUpdateUserMutation = () => useLocalMutation(updateUser);

/** `data` is null for an account that has never subscribed. */
export const useSubscriptionQuery = () =>
  useLocalQuery({ queryKey: ['subscription'], read: getSubscription });

export const useIsPremium = () => {
  const premiumUntil = useSubscriptionQuery().data?.premiumUntil ?? null;
  return useClockStore(({ now }) => premiumUntil !== null && now < premiumUntil);
};
