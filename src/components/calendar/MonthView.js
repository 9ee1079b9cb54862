import { StyleSheet } from 'react-native';

import Agenda from './Agenda';
import DayHeading from './DayHeading';
import MonthCard from './MonthCard';
import ScreenScrollView from '../common/ScreenScrollView';
import PlanMyDayButton from '../planning/PlanMyDayButton';
import SyncIndicator from '../sync/SyncIndicator';

const MonthView = ({ date, onOpenDay, onSelectToday, onPlan }) => (
  <ScreenScrollView hasTabBar>
    <SyncIndicator />
    <MonthCard selectedDate={date} onSelect={onOpenDay} onSelectToday={onSelectToday} />
    <DayHeading date={date} style={styles.heading}>
      <PlanMyDayButton date={date} onPress={onPlan} />
    </DayHeading>
    <Agenda date={date} />
  </ScreenScrollView>
);

const styles = StyleSheet.create({
  heading: { paddingLeft: 4 },
});

export default MonthView;
