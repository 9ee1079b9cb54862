import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import FocusGradient from '../components/common/FocusGradient';
import IconBox from '../components/common/IconBox';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import StackHeader from '../components/common/StackHeader';
import { RADII } from '../constants/theme';

const TOPICS = [
  { key: 'stored', icon: 'server', tone: 'primary' },
  { key: 'transit', icon: 'lock-closed', tone: 'water' },
  { key: 'teams', icon: 'people', tone: 'event' },
  { key: 'assistant', icon: 'sparkles', tone: 'ai' },
  { key: 'control', icon: 'download', tone: 'streak' },
];

const PrivacyScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('settings.privacy.title')} />
      <ScreenScrollView>
        <View style={styles.summary}>
          <FocusGradient style={styles.gradient} />
          <IconBox icon="shield-checkmark" tone="focus" size={48} style={styles.summaryIcon} />
          <AppText role="heading" variant="title2" color="white">
            {t('settings.privacy.headline')}
          </AppText>
          <AppText color="focusAccent">{t('settings.privacy.summary')}</AppText>
        </View>

        {TOPICS.map(({ key, icon, tone }) => (
          <Card key={key} style={styles.topic}>
            <View style={styles.topicHeader}>
              <IconBox icon={icon} tone={tone} />
              <AppText role="heading" variant="headline" style={styles.topicTitle}>
                {t(`settings.privacy.topics.${key}.title`)}
              </AppText>
            </View>
            <AppText color="textSecondary">{t(`settings.privacy.topics.${key}.text`)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 4, padding: 20 },
  gradient: { borderRadius: RADII.card },
  summaryIcon: { marginBottom: 10 },
  topic: { gap: 8 },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  topicTitle: { flex: 1 },
});

export default PrivacyScreen;
