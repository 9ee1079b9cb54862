import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { SIZES, SPACING } from '../../constants/theme';

/** The header of a pushed screen: Back, a centred `title` over `subtitle`, then children. */
const StackHeader = ({ title, subtitle, backIcon = 'chevron-back', backLabel, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          label={backLabel ?? t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant="title3" numberOfLines={1} maxFontSizeMultiplier={1.25}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.header + 8,
    paddingHorizontal: SPACING.screen,
  },
  // Equal sides centre the title.
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', minWidth: SIZES.touchTarget },
  trailing: { justifyContent: 'flex-end', gap: 8 },
  titles: { flexShrink: 1, alignItems: 'center' },
});

export default StackHeader;
