import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import Agenda from './Agenda';
import DayHeading from './DayHeading';
import MonthCard from './MonthCard';
import ScreenScrollView from '../common/ScreenScrollView';
import PlanMyDayButton from '../planning/PlanMyDayButton';
import SyncIndicator from '../sync/SyncIndicator';

const MonthView = ({ date, onOpenDay, onSelectToday, onPlan }) => {
  // The month paints first, and the agenda of a new date follows in a background render.
  const showsAgenda = useDeferredValue(date) === date;

  return (
    <ScreenScrollView hasTabBar>
      <SyncIndicator />
      <MonthCard selectedDate={date} onSelect={onOpenDay} onSelectToday={onSelectToday} />
      <DayHeading date={date} style={styles.heading}>
        <PlanMyDayButton date={date} onPress={onPlan} />
      </DayHeading>
      {showsAgenda && <Agenda date={date} />}
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  heading: { paddingLeft: 4 },
});

export default memo(MonthView);
