import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import IconBox from './IconBox';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** A centred icon, title, sentence and button, for a list with nothing to show. */
const EmptyState = ({ icon, tone, title, message, actionLabel, actionIcon, onAction, style }) => {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.container, isLargeText && styles.tight, style]}>
      <IconBox
        icon={icon}
        tone={tone}
        variant={tone === 'neutral' ? 'muted' : 'tinted'}
        size={56}
        style={styles.icon}
      />
      <AppText role="heading" variant="title2" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={() => onAction()}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  tight: { paddingHorizontal: 12, paddingVertical: 16 },
  icon: { marginBottom: 10 },
  message: { maxWidth: 300 },
  button: { marginTop: 14, paddingHorizontal: 24 },
});

export default EmptyState;
