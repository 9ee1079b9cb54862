import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import Notice from '../common/Notice';

/** Shown without the permission: asks for it, or once it is denied opens the system's settings. */
const NotificationsOffNotice = () => {
  const { t } = useTranslation();
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();

  if (permission === null || permission === 'granted') return null;

  const isDenied = permission === 'denied';

  return (
    <Notice
      icon="notifications-off"
      title={t('settings.notifications.deniedTitle')}
      message={t('settings.notifications.deniedMessage')}
      actionLabel={t(`settings.notifications.${isDenied ? 'openSettings' : 'turnOn'}`)}
      onAction={isDenied ? openSystemSettings : requestPermission}
    />
  );
};

export default NotificationsOffNotice;
