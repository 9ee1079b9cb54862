import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StepHeader from './StepHeader';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ONBOARDING_STEPS, useOnboardingStep } from '../../hooks/useOnboardingStep';
import AppText from '../common/AppText';
import FormScrollView from '../common/FormScrollView';
import Icon from '../common/Icon';
import Screen from '../common/Screen';

/** The frame of an onboarding step. `note` (`{ icon, text }`) and `buttons` end the screen. */
const StepScreen = ({ title, message, note, buttons, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { stepIndex } = useOnboardingStep();

  return (
    <Screen hasBottomInset>
      <StepHeader />
      <FormScrollView contentStyle={styles.content}>
        <View style={styles.introduction}>
          <AppText variant="label" color="primary">
            {t('onboarding.step', { number: stepIndex + 1, total: ONBOARDING_STEPS.length })}
          </AppText>
          <AppText
            role="heading"
            variant="title1"
            maxFontSizeMultiplier={1.3}
            style={!isLargeText && styles.title}
          >
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </FormScrollView>

      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        {note && !isLargeText && (
          <View style={styles.note}>
            <Icon name={note.icon} size={15} color="textSecondary" />
            <AppText variant="footnote" color="textSecondary" style={styles.noteText}>
              {note.text}
            </AppText>
          </View>
        )}
        {buttons}
      </KeyboardStickyView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: 8 },
  introduction: { gap: 6, paddingHorizontal: 4, paddingTop: 8, paddingBottom: 6 },
  title: { maxWidth: 244 },
  footer: { gap: 4, paddingHorizontal: SPACING.screen, paddingTop: 8, paddingBottom: 12 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: 8,
  },
  noteText: { flexShrink: 1 },
});

export default StepScreen;
