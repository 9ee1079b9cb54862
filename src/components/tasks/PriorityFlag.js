import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPriorityStyle } from './priorityStyles';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** A flag over the short word for `priority`, or beside the full word if `isInline`. */
const PriorityFlag = ({ priority, isInline = false, style }) => {
  const { t } = useTranslation();
  const { tone, icon, iconColor } = getPriorityStyle(priority, usePalette());

  return (
    <View style={[isInline ? styles.inline : styles.stacked, style]}>
      <Icon name={icon} size={isInline ? 13 : 15} color={iconColor} />
      <AppText variant={isInline ? 'caption' : 'micro'} color={tone}>
        {t(`tasks.${isInline ? 'priorities' : 'shortPriorities'}.${priority}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: 2, minWidth: 28 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

export default PriorityFlag;
