import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import CalendarHeader from '../components/calendar/CalendarHeader';
import DayView from '../components/calendar/DayView';
import MonthView from '../components/calendar/MonthView';
import Screen from '../components/common/Screen';
import { useCalendarState } from '../hooks/useCalendarState';

/** Android's back button leaves the plan preview, then Day view, and only then the tab. */
const useAndroidBack = ({ view, isPlanning, setView }) =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || view === 'month') return;

      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setView(isPlanning ? 'day' : 'month');
        return true;
      });
      return () => subscription.remove();
    }, [view, isPlanning, setView]),
  );

const CalendarScreen = ({ navigation, route }) => {
  const calendar = useCalendarState(route.params);
  const { view, date, isPlanning } = calendar;
  useAndroidBack(calendar);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isPlanning ? { display: 'none' } : undefined });
  }, [navigation, isPlanning]);

  return (
    <Screen>
      <CalendarHeader view={view} date={date} onChangeView={calendar.setView} />
      {view === 'month' ? (
        <MonthView
          date={date}
          onOpenDay={calendar.openDay}
          onSelectToday={calendar.selectToday}
          onPlan={calendar.openPlan}
        />
      ) : (
        <DayView
          date={date}
          isPlanning={isPlanning}
          onSelectDate={calendar.openDay}
          onSelectToday={calendar.selectToday}
          onPlan={calendar.openPlan}
          onClosePlan={calendar.closePlan}
        />
      )}
    </Screen>
  );
};

export default CalendarScreen;
