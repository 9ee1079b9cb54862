import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRestoreMutation } from '../../hooks/billingQueries';
import { useIsOnline } from '../../hooks/syncQueries';
import { showToast } from '../../services/toast';
import TextAction from '../common/TextAction';

const PaywallLinks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate: restore, isPending } = useRestoreMutation();

  const handleRestored = (isPremium) => {
    if (!isPremium) {
      showToast({ message: t('premium.paywall.nothingToRestore'), tone: 'neutral' });
      return;
    }

    showToast({ message: t('premium.paywall.restored') });
    navigation.goBack();
  };

  return (
    <View style={styles.links}>
      <TextAction
        label={t(`premium.paywall.${isPending ? 'restoring' : 'restore'}`)}
        isDisabled={!isOnline || isPending}
        onPress={() => restore(undefined, { onSuccess: handleRestored })}
      />
      <TextAction
        label={t('premium.paywall.privacy')}
        tone="neutral"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 24 },
});

export default PaywallLinks;
