import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPriorityStyle } from './priorityStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import { BAR_MAX_FONT_SCALE } from '../common/fontScaleLimits';
import Icon from '../common/Icon';

/** A flag over the short word for `priority`. */
const PriorityFlag = ({ priority }) => {
  const { t } = useFormatters();
  const { tone, icon, iconColor } = getPriorityStyle(priority, usePalette());

  return (
    <View style={styles.flag}>
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="micro" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} color={tone}>
        {t(`tasks.shortPriorities.${priority}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  flag: { alignItems: 'center', gap: 2, minWidth: 28 },
});

export default memo(PriorityFlag);
