import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Card from '../common/Card';
import FormScrollView from '../common/FormScrollView';
import IconBox from '../common/IconBox';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import StackHeader from '../common/StackHeader';

/** The frame of the screens that Sign in opens: an introduction, the form's card and `footer`. */
const AuthScreen = ({ icon, title, message, footer, children }) => {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader />
      <FormScrollView>
        <View style={styles.introduction}>
          <IconBox icon={icon} variant="solid" size={56} style={styles.icon} />
          <AppText role="heading" variant="title1">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <OfflineBanner message={t('accounts.offline')} />
        <Card style={styles.form}>{children}</Card>
        {footer}
      </FormScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { gap: 6, paddingHorizontal: 4, paddingTop: 12, paddingBottom: 10 },
  icon: { marginBottom: 10 },
  form: { gap: 16, paddingTop: 20 },
});

export default AuthScreen;
