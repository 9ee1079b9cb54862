import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_MESSAGE_LIMIT, PREMIUM_MESSAGE_LIMIT } from '../../domain/chat';
import { FREE_TEAM_LIMITS, PREMIUM_TEAM_LIMITS } from '../../domain/teamLimits';
import AppText from '../common/AppText';
import IconBox from '../common/IconBox';

const FEATURES = [
  { name: 'messages', icon: 'sparkles', tone: 'ai' },
  { name: 'insights', icon: 'bulb', tone: 'ai' },
  { name: 'teams', icon: 'people', tone: 'event' },
];

const PLAN_LIMITS = {
  free: { messageCount: FREE_MESSAGE_LIMIT, ...FREE_TEAM_LIMITS },
  premium: { messageCount: PREMIUM_MESSAGE_LIMIT, ...PREMIUM_TEAM_LIMITS },
};

/** What Premium adds to the free plan. */
const FeatureList = ({ style }) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.list, style]}>
      {FEATURES.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.feature}>
          <IconBox icon={icon} tone={tone} size={40} />
          <View style={styles.text}>
            <AppText variant="headline">{t(`premium.features.${name}.title`, PLAN_LIMITS)}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {t(`premium.features.${name}.caption`, PLAN_LIMITS)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 14 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});

export default FeatureList;
