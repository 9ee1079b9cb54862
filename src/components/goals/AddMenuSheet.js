import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import OptionSheet from '../common/OptionSheet';

const MENU_ITEMS = [
  { value: 'GoalEditor', key: 'goal', icon: 'trophy', tone: 'primary' },
  { value: 'HabitEditor', key: 'habit', icon: 'flame', tone: 'streak' },
  { value: 'Categories', key: 'categories', icon: 'albums', tone: 'event' },
];

/** The menu of the "+" button. Each option's `value` is a route name. */
const AddMenuSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();

  const options = MENU_ITEMS.map(({ key, ...item }) => ({
    ...item,
    label: t(`goals.menu.${key}`),
    description: t(`goals.menu.${key}Description`),
  }));

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('goals.menu.title')}
      options={options}
      onSelect={(routeName) => runAfterSheetCloses(() => navigation.navigate(routeName))}
      onClose={onClose}
    />
  );
};

export default AddMenuSheet;
