import { useNavigation, useRoute } from '@react-navigation/native';

import { useUpdateUserMutation } from './userQueries';

/** The route names of the onboarding stack, in order. */
export const ONBOARDING_STEPS = ['NameStep', 'WaterGoalStep', 'WakingHoursStep', 'RemindersStep'];

/** Each step saves its own answer, so Skip and an interrupted setup keep the earlier ones. */
export const useOnboardingStep = () => {
  const navigation = useNavigation();
  const stepIndex = ONBOARDING_STEPS.indexOf(useRoute().name);
  const updateUser = useUpdateUserMutation();

  const completeStep = (changes) =>
    updateUser.mutate(changes, {
      onSuccess: () => navigation.navigate(ONBOARDING_STEPS[stepIndex + 1]),
    });

  // The root navigator leaves onboarding once `onboardedAt` is set.
  const finishOnboarding = () => updateUser.mutate({ onboardedAt: new Date().toISOString() });

  return { stepIndex, updateUser, completeStep, finishOnboarding };
};
