import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import { BODY_MAX_FONT_SCALE } from './fontScaleLimits';
import Icon from './Icon';
import { RADII } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/** A tinted statement of a locked, read-only or denied state, with the action that resolves it. */
const Notice = ({
  icon,
  tone = 'warning',
  title,
  message,
  actionLabel,
  onAction,
  maxFontSizeMultiplier = BODY_MAX_FONT_SCALE,
  style,
}) => {
  const palette = usePalette();

  return (
    <View style={[styles.notice, { backgroundColor: palette[tone].container }, style]}>
      <View accessible style={styles.statement}>
        {icon && <Icon name={icon} size={22} color={tone} />}
        <View style={styles.text}>
          {Boolean(title) && (
            <AppText variant="buttonCompact" maxFontSizeMultiplier={maxFontSizeMultiplier}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText
              variant="footnote"
              maxFontSizeMultiplier={maxFontSizeMultiplier}
              color={title ? 'textSecondary' : 'text'}
            >
              {message}
            </AppText>
          )}
        </View>
      </View>
      {onAction && (
        <Button
          isCompact
          label={actionLabel}
          variant="inset"
          tone={tone}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The action moves under the statement when both do not fit on one line.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 6,
    padding: 9,
    borderRadius: RADII.toast,
  },
  statement: {
    flexGrow: 100,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 7,
    paddingVertical: 4,
  },
  text: { flex: 1 },
  action: { flexGrow: 1, paddingHorizontal: 14 },
});

export default Notice;
