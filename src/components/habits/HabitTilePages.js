import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import HabitTileRow from './HabitTileRow';
import { SPACING } from '../../constants/theme';
import TileButton from '../common/TileButton';

const ROWS_PER_PAGE = 3;
const GAP = 5;

/** The visible width of the next page, which shows that the list scrolls sideways. */
const NEXT_PAGE_WIDTH = 9;

const splitIntoPages = (entries) =>
  Array.from({ length: Math.ceil(entries.length / ROWS_PER_PAGE) }, (_, index) =>
    entries.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE),
  );

const Page = ({ entries, width }) => (
  <View style={[styles.page, { width }]}>
    {entries.map((entry) => (
      <HabitTileRow key={entry.habit.id} entry={entry} />
    ))}
  </View>
);

/** Today's habits, three to a page. Their order is fixed, so that a second tap undoes the first. */
const HabitTilePages = ({ entries }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [listWidth, setListWidth] = useState(0);

  if (entries.length <= ROWS_PER_PAGE) {
    return (
      <>
        <Page entries={entries} />
        {entries.length < ROWS_PER_PAGE && (
          <TileButton
            icon="add"
            tone="streak"
            label={t('habits.tile.add')}
            onPress={() => navigation.navigate('HabitEditor')}
          />
        )}
      </>
    );
  }

  const pageWidth = Math.max(listWidth - GAP - NEXT_PAGE_WIDTH, 0);

  return (
    <FlatList
      horizontal
      data={splitIntoPages(entries)}
      keyExtractor={([firstEntry]) => firstEntry.habit.id}
      renderItem={({ item }) => <Page entries={item} width={pageWidth} />}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={pageWidth + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
      style={[styles.list, listWidth === 0 && styles.unmeasured]}
      contentContainerStyle={styles.pages}
    />
  );
};

const styles = StyleSheet.create({
  list: { marginRight: 1 - SPACING.tileInset },
  unmeasured: { opacity: 0 },
  pages: { gap: GAP, paddingRight: NEXT_PAGE_WIDTH },
  page: { gap: GAP },
});

export default HabitTilePages;
