import { useNavigation } from '@react-navigation/native';

const getTabTarget = ({ type, date }) =>
  ({
    plan_day: { screen: 'Calendar', params: { date, isPlanning: true } },
    calendar: { screen: 'Calendar', params: { date } },
    tasks: { screen: 'Tasks' },
    goals: { screen: 'Goals' },
  })[type];

/**
 * Returns a function that opens the `{ type, date }` link of a reply or an insight. A modal
 * screen passes `isModal` and is replaced, because iOS cannot push a screen onto a modal.
 */
export const useOpenAppLink = ({ isModal = false } = {}) => {
  const navigation = useNavigation();
  const openScreen = isModal ? navigation.replace : navigation.navigate;

  return (link) => {
    if (link.type === 'weekly_review') openScreen('WeeklyReview', { weekStart: link.date });
    else navigation.popTo('Tabs', getTabTarget(link));
  };
};
