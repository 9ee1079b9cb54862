import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import AppText from './AppText';
import { BAR_MAX_FONT_SCALE } from './fontScaleLimits';
import IconButton from './IconButton';
import { SPACING } from '../../constants/theme';

const SheetContent = ({
  title,
  subtitle,
  headerAction,
  footer,
  contentStyle,
  onClose,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <View style={styles.sheet} onAccessibilityEscape={onClose}>
      {Boolean(title) && (
        <View style={[styles.header, headerAction === null && styles.plainHeader]}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title2"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              numberOfLines={3}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="footnote"
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                color="textSecondary"
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {headerAction === undefined ? (
            <IconButton icon="close" label={t('common.close')} variant="muted" onPress={onClose} />
          ) : (
            headerAction
          )}
        </View>
      )}

      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>

      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, paddingBottom: 16 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
    marginBottom: 8,
    paddingHorizontal: SPACING.sheet,
  },
  plainHeader: { minHeight: 0, marginTop: 6, marginBottom: 2 },
  titles: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: SPACING.sheet, paddingVertical: 4 },
  footer: { gap: 8, paddingHorizontal: SPACING.sheet, paddingTop: 14 },
});

// A closing sheet keeps its last content, although its owner has usually cleared the data.
export default memo(SheetContent, (_previousProps, nextProps) => nextProps.isClosing);
