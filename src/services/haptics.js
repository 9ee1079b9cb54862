import * as Haptics from 'expo-haptics';

/** A completion, a check-in, a confirmation, or a goal reached. */
export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

/** A validation error. */
export const playErrorHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);

/** A step of a value. */
export const playLightHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

/** The start of a drag. */
export const playMediumHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

/** A snap during a drag. */
export const playSelectionHaptic = () => Haptics.selectionAsync();
