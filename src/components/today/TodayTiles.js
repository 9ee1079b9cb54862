import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import TilePair from './TilePair';
import { SPACING } from '../../constants/theme';
import InsightTile from '../assistant/InsightTile';
import UpNextTile from '../calendar/UpNextTile';
import FocusTile from '../focus/FocusTile';
import HabitsTile from '../habits/HabitsTile';
import WeeklyReviewTile from '../review/WeeklyReviewTile';
import PrioritiesTile from '../tasks/PrioritiesTile';
import WaterTile from '../water/WaterTile';

/** The bento grid. Each tile reads its own data, so a change renders only that tile. */
const TodayTiles = () => (
  <View style={styles.grid}>
    <PrioritiesTile />
    <TilePair left={<UpNextTile />} right={<FocusTile />} narrowSide="right" />
    <TilePair left={<WaterTile />} right={<HabitsTile />} narrowSide="left" />
    <InsightTile />
    <WeeklyReviewTile />
  </View>
);

const styles = StyleSheet.create({
  grid: { gap: SPACING.cardGap },
});

export default memo(TodayTiles);
