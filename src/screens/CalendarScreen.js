import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import CalendarHeader from '../components/calendar/CalendarHeader';
import DayView from '../components/calendar/DayView';
import MonthView from '../components/calendar/MonthView';
import RetainedView from '../components/common/RetainedView';
import Screen from '../components/common/Screen';
import { useCalendarState } from '../hooks/useCalendarState';
import { useFrozenValue } from '../hooks/useFrozenValue';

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

const CalendarViews = ({ navigation, route }) => {
  const calendar = useCalendarState(route.params);
  const { view, date, isPlanning } = calendar;
  const monthViewDate = useFrozenValue(date, view !== 'month');
  useAndroidBack(calendar);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isPlanning ? { display: 'none' } : undefined });
  }, [navigation, isPlanning]);

  return (
    <>
      <CalendarHeader view={view} date={date} onChangeView={calendar.setView} />
      <View style={styles.views}>
        <RetainedView isShown={view === 'month'}>
          <MonthView
            date={monthViewDate}
            onOpenDay={calendar.openDay}
            onSelectToday={calendar.selectToday}
            onPlan={calendar.openPlan}
          />
        </RetainedView>
        <RetainedView isShown={view === 'day'}>
          <DayView
            isShown={view === 'day'}
            date={date}
            isPlanning={isPlanning}
            onSelectDate={calendar.openDay}
            onSelectToday={calendar.selectToday}
            onPlan={calendar.openPlan}
            onClosePlan={calendar.closePlan}
          />
        </RetainedView>
      </View>
    </>
  );
};

const CalendarScreen = (screenProps) => (
  <Screen>
    <CalendarViews {...screenProps} />
  </Screen>
);

const styles = StyleSheet.create({
  views: { flex: 1, overflow: 'hidden' },
});

export default CalendarScreen;
