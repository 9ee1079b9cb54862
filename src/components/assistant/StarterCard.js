import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconBox from '../common/IconBox';

/** A first thing to ask. `name` is a key of `assistant.starters`. */
const StarterCard = ({ name, icon, tone, isDisabled = false, onPress }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = t(`assistant.starters.${name}.title`);
  const caption = t(`assistant.starters.${name}.caption`);

  return (
    <Card
      label={title}
      accessibilityHint={caption}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isLargeText && styles.fullWidth, isDisabled && styles.disabled]}
    >
      <IconBox icon={icon} tone={tone} size={34} style={styles.icon} />
      <AppText variant="headline">{title}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: SPACING.tile - 1 },
  fullWidth: { flexBasis: '100%' },
  disabled: { opacity: 0.5 },
  icon: { marginBottom: 6 },
});

export default StarterCard;
