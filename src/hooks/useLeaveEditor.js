import { CommonActions, useNavigation } from '@react-navigation/native';

/**
 * Returns `leaveEditor(action)`, which leaves an `EditorScreen` without the discard prompt.
 * Call it after a save or a delete. `action` is a navigation action and defaults to going back.
 */
export const useLeaveEditor = () => {
  const navigation = useNavigation();

  return (action = CommonActions.goBack()) => navigation.dispatch({ ...action, isConfirmed: true });
};
