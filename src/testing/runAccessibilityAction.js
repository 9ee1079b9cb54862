import { fireEvent } from '@testing-library/react-native';

export const runAccessibilityAction = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
