import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';

const ICONS_BY_ROUTE = {
  Today: 'grid',
  Tasks: 'checkmark-circle',
  Calendar: 'calendar',
  Goals: 'trophy',
};

const TabButton = ({ routeName, isActive, onPress }) => {
  const { t } = useTranslation();
  const label = t(`common.tabs.${routeName}`);
  const icon = ICONS_BY_ROUTE[routeName];
  const color = isActive ? 'primary' : 'textSecondary';

  return (
    <PressableScale
      role="tab"
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.tabBar,
    paddingTop: 4,
  },
});

export default TabButton;
