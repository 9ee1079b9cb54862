import { StyleSheet, View } from 'react-native';

import { isNarrowFrame } from './blockFrame';
import { joinDetails } from './itemText';
import { TIMELINE_MAX_FONT_SCALE } from '../../constants/timeline';
import AppText from '../common/AppText';

/** The height of a 45-minute block. A shorter one takes one line. */
export const TWO_LINE_HEIGHT = 43;

const THREE_LINE_HEIGHT = 58;
const MIN_INLINE_TIME_WIDTH = 240;
const TEXT_PROPS = { maxFontSizeMultiplier: TIMELINE_MAX_FONT_SCALE, numberOfLines: 1 };

/** A block's `title`, `time` and `detail`, as far as its `frame` has room. */
const BlockText = ({ title, time, detail, frame, titleColor, timeColor, isDone }) => {
  const isOneLine = frame.height < TWO_LINE_HEIGHT;
  const hasTime = isOneLine ? frame.width >= MIN_INLINE_TIME_WIDTH : !isNarrowFrame(frame);
  const sharesWidth = frame.width < MIN_INLINE_TIME_WIDTH;
  const canWrap = sharesWidth && frame.height >= (hasTime ? THREE_LINE_HEIGHT : TWO_LINE_HEIGHT);

  return (
    <View style={[styles.text, isOneLine && styles.oneLine]}>
      <AppText
        {...TEXT_PROPS}
        variant={sharesWidth ? 'label' : 'buttonCompact'}
        color={isDone ? 'textSecondary' : titleColor}
        numberOfLines={canWrap ? 2 : 1}
        style={[styles.title, isOneLine && styles.inlineTitle, isDone && styles.done]}
      >
        {title}
      </AppText>
      {hasTime && (
        <AppText {...TEXT_PROPS} variant="caption" color={timeColor}>
          {isOneLine ? time : joinDetails([time, detail])}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { lineHeight: 17 },
  inlineTitle: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});

export default BlockText;
