import { useTranslation } from 'react-i18next';

import FormGroup from '../components/common/FormGroup';
import FormRow from '../components/common/FormRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import StackHeader from '../components/common/StackHeader';
import NotificationsOffNotice from '../components/settings/NotificationsOffNotice';
import { NOTIFICATION_KINDS } from '../constants/notifications';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

const KIND_ICONS = {
  focus: { icon: 'hourglass', tone: 'primary' },
  event: { icon: 'calendar', tone: 'event' },
  task: { icon: 'time', tone: 'primary' },
  habit: { icon: 'flame', tone: 'streak' },
  water: { icon: 'water', tone: 'water' },
  team: { icon: 'people', tone: 'ai' },
};

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const { permission, canUseExactAlarms, openAlarmSettings, openSystemSettings } =
    useNotificationPermission();
  const isGranted = permission === 'granted';

  return (
    <Screen>
      <StackHeader title={t('reminders.screen.title')} />

      <ScreenScrollView>
        <NotificationsOffNotice />
        {isGranted && (
          <Notice
            icon="notifications"
            tone="primary"
            title={t('reminders.screen.onTitle')}
            message={t('reminders.screen.onMessage')}
          />
        )}
        {isGranted && !canUseExactAlarms && (
          <Notice
            icon="alarm"
            title={t('reminders.screen.inexactTitle')}
            message={t('reminders.screen.inexactMessage')}
            actionLabel={t('reminders.screen.allowAlarms')}
            onAction={openAlarmSettings}
          />
        )}

        <FormGroup title={t('reminders.screen.kinds')}>
          {NOTIFICATION_KINDS.map((kind) => (
            <FormRow
              key={kind}
              label={t(`reminders.channels.${kind}`)}
              description={t(`reminders.screen.descriptions.${kind}`)}
              {...KIND_ICONS[kind]}
            />
          ))}
        </FormGroup>

        <FormGroup>
          <FormRow
            icon="settings"
            tone="neutral"
            label={t('reminders.screen.systemSettings')}
            onPress={openSystemSettings}
          />
        </FormGroup>
      </ScreenScrollView>
    </Screen>
  );
};

export default NotificationsScreen;
