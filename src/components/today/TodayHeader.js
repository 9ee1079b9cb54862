import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Greeting from './Greeting';
import { SIZES } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../hooks/useUser';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import PressableScale from '../common/PressableScale';
import TeamsButton from '../teams/TeamsButton';

const TodayHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, avatarUrl } = useUser();
  const { formatDate } = useFormatters();
  const today = useToday();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(today, 'long')}
        </AppText>
        <Greeting />
      </View>

      <TeamsButton />
      <PressableScale label={t('today.settings')} onPress={() => navigation.navigate('Settings')}>
        <Avatar name={displayName || email} avatarUrl={avatarUrl} size={SIZES.touchTarget} />
      </PressableScale>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.header,
    paddingTop: 4,
  },
  titles: { flex: 1, paddingLeft: 4 },
});

export default TodayHeader;
