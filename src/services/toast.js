import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { translateErrorCode } from '../locales';

let activeToast = null;

const presentToast = (toast) => {
  activeToast = toast;

  Toast.show({
    props: toast,
    onHide: () => {
      if (activeToast === toast) activeToast = null;
    },
  });
};

/**
 * Shows a toast in the topmost `ToastHost`, replacing the current one.
 * @param {{ message: string, tone?: 'primary' | 'danger' | 'neutral', onUndo?: () => void }} toast
 */
export const showToast = (toast) => {
  AccessibilityInfo.announceForAccessibility(toast.message);
  presentToast(toast);
};

/** Shows the user's text for the `code` of an API error or a rejected change. */
export const showErrorToast = ({ code }) =>
  showToast({ message: translateErrorCode(code), tone: 'danger' });

/** Moves the active toast to the host below, after the modal that showed it has unmounted. */
export const restoreToast = () => {
  if (activeToast) presentToast(activeToast);
};

/** Forgets the active toast, after the root host has unmounted. */
export const clearToast = () => {
  activeToast = null;
};
