import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StepScreen from './StepScreen';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconBox from '../common/IconBox';

const REMINDER_KINDS = [
  { key: 'event', icon: 'calendar', tone: 'event' },
  { key: 'water', icon: 'water', tone: 'water' },
  { key: 'focus', icon: 'hourglass', tone: 'primary' },
  { key: 'habit', icon: 'flame', tone: 'streak' },
];

const ReminderKindCard = ({ kind: { key, icon, tone } }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card accessible tone={tone} style={[styles.card, isLargeText && styles.fullWidth]}>
      <IconBox icon={icon} tone={tone} variant="inset" size={44} style={styles.icon} />
      <AppText variant="tileTitle">{t(`onboarding.notifications.examples.${key}.title`)}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {t(`onboarding.notifications.examples.${key}.message`)}
      </AppText>
    </Card>
  );
};

const RemindersStep = () => {
  const { t } = useTranslation();
  const { finishOnboarding } = useOnboardingStep();
  const { permission, requestPermission } = useNotificationPermission();

  const handleAllow = async () => {
    await requestPermission();
    finishOnboarding();
  };

  const buttons =
    permission === 'granted' ? (
      <Button label={t('onboarding.notifications.finish')} onPress={finishOnboarding} />
    ) : (
      <>
        <Button
          label={t('onboarding.notifications.allow')}
          icon="notifications"
          onPress={handleAllow}
        />
        <Button
          label={t('onboarding.notifications.decline')}
          variant="plain"
          tone="neutral"
          onPress={finishOnboarding}
        />
      </>
    );

  return (
    <StepScreen
      title={t('onboarding.notifications.title')}
      message={t('onboarding.notifications.message')}
      buttons={buttons}
    >
      <View style={styles.grid}>
        {REMINDER_KINDS.map((kind) => (
          <ReminderKindCard key={kind.key} kind={kind} />
        ))}
      </View>
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  card: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: SPACING.tile },
  fullWidth: { flexBasis: '100%' },
  icon: { marginBottom: 18 },
});

export default RemindersStep;
