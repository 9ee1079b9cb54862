import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import AppText from '../components/common/AppText';
import FormGroup from '../components/common/FormGroup';
import FormRow from '../components/common/FormRow';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import StackHeader from '../components/common/StackHeader';
import DayPreferences from '../components/settings/DayPreferences';
import DeleteAccountRow from '../components/settings/DeleteAccountRow';
import EmailConfirmationNotice from '../components/settings/EmailConfirmationNotice';
import NotificationsOffNotice from '../components/settings/NotificationsOffNotice';
import ProfileCard from '../components/settings/ProfileCard';
import SignOutRow from '../components/settings/SignOutRow';
import SubscriptionRow from '../components/settings/SubscriptionRow';
import SyncIndicator from '../components/sync/SyncIndicator';
import { useExportMutation } from '../hooks/accountMutations';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  const exportData = useExportMutation();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <SyncIndicator />
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        <NotificationsOffNotice />
        <EmailConfirmationNotice />
        <DayPreferences />

        <FormGroup title={t('settings.groups.app')}>
          <FormRow
            icon="notifications"
            tone="warning"
            label={t('settings.notifications.label')}
            value={t(permission === 'granted' ? 'common.on' : 'common.off')}
            onPress={() => navigation.navigate('Notifications')}
          />
          <SubscriptionRow onPress={() => navigation.navigate('Subscription')} />
          <FormRow
            icon="shield-checkmark"
            label={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </FormGroup>

        <FormGroup title={t('settings.groups.account')}>
          <FormRow
            icon="download"
            tone="neutral"
            label={t('settings.export.label')}
            value={t('settings.export.format')}
            isBusy={exportData.isPending}
            onPress={() => exportData.mutate()}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </FormGroup>

        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
