import { ScrollView, StyleSheet, View } from 'react-native';

import {
  BLOCK_GAP,
  BLOCK_LEFT,
  BLOCK_RIGHT,
  TIMELINE_MAX_FONT_SCALE,
} from '../../constants/timeline';
import { useIsFirstRender } from '../../hooks/useIsFirstRender';
import AppText from '../common/AppText';

/** This many items fill the widest phone. */
const FIRST_RENDER_ITEM_COUNT = 4;

/** One row above the timeline. It scrolls sideways, so that many items cost no height. */
const ItemStrip = ({ label, children: items }) => {
  const isFirstRender = useIsFirstRender();

  return (
    <View style={styles.strip}>
      <AppText
        variant="micro"
        color="textSecondary"
        maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.items}
      >
        {isFirstRender ? items.slice(0, FIRST_RENDER_ITEM_COUNT) : items}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  label: { width: BLOCK_LEFT, paddingLeft: 14 },
  scroll: { flex: 1 },
  items: { flexGrow: 1, gap: BLOCK_GAP, paddingVertical: 4, paddingRight: BLOCK_RIGHT },
});

export default ItemStrip;
