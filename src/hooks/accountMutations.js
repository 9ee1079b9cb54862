import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { showErrorToast, showToast } from '../services/toast';

/** For a request that changes the user record on the server: stays pending until it is pulled. */
const useUserRequestMutation = (options) => {
  const { syncNow } = useSession();
  return useMutation({ onSuccess: () => syncNow(), ...options });
};

/** Opens the photo picker and uploads the result. */
export const useChangeAvatarMutation = () => {
  const { api, avatarPicker } = useServices();

  const changeAvatar = async () => {
    const image = await avatarPicker.pickAvatar();
    if (image === null) return;

    const formData = new FormData();
    formData.append('file', image);
    await api.account.uploadAvatar(formData);
  };

  return useUserRequestMutation({ mutationFn: changeAvatar, onError: showErrorToast });
};

export const useDeleteAvatarMutation = () => {
  const { api } = useServices();
  const mutationFn = () => api.account.deleteAvatar();

  return useUserRequestMutation({ mutationFn, onError: showErrorToast });
};

/** Variables: `{ confirmationCode }`. */
export const useConfirmEmailMutation = () => {
  const { api } = useServices();
  return useUserRequestMutation({ mutationFn: (body) => api.auth.confirmEmail(body) });
};

export const useResendConfirmationMutation = () => {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.auth.resendConfirmation() });
};

/** Pushes the outbox first, because the server writes the export. */
export const useExportMutation = () => {
  const { t } = useTranslation();
  const { api, fileExport } = useServices();
  const { syncNow } = useSession();
  const today = useToday();

  const exportData = async () => {
    const isSynced = await syncNow();
    const json = await api.account.exportData();
    await fileExport.shareJson({ fileName: `daytile-${today}.json`, json });

    if (!isSynced) showToast({ message: t('settings.export.incomplete'), tone: 'neutral' });
  };

  return useMutation({ mutationFn: exportData, onError: showErrorToast });
};
