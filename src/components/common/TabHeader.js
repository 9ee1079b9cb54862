import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { SIZES } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

/** The header of a tab: `label` over `title` (text or an element), then buttons. It has no margin. */
const TabHeader = ({ label, title, titleVariant, style, children }) => {
  const defaultVariant = useIsNarrowScreen() ? 'greeting' : 'title1';
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <AppText
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit={isLargeText}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </AppText>
        {isValidElement(title) ? (
          title
        ) : (
          <AppText
            role="heading"
            variant={titleVariant ?? defaultVariant}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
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

export default TabHeader;
