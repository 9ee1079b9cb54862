import { StyleSheet, View } from 'react-native';

import { isNarrowFrame } from './blockFrame';
import { TIMELINE_MAX_FONT_SCALE } from '../../constants/timeline';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';

/** The height of a 45-minute block. A shorter one takes one line. */
export const TWO_LINE_HEIGHT = 43;

const THREE_LINE_HEIGHT = 58;
/** A narrower block shares its row with another. */
const MIN_FULL_WIDTH = 240;
const MIN_RANGE_WIDTHS = { inline: 290, clock24: 135, clock12: 170 };
const TEXT_PROPS = { maxFontSizeMultiplier: TIMELINE_MAX_FONT_SCALE, numberOfLines: 1 };

/** Returns the times of `range`, only its start where `frame` is too narrow, or null. */
const getTimeText = (range, frame, { formatMinuteOfDay, formatMinuteRange, uses24HourClock }) => {
  const isOneLine = frame.height < TWO_LINE_HEIGHT;
  if (isOneLine ? frame.width < MIN_FULL_WIDTH : isNarrowFrame(frame)) return null;

  const ownLineWidth = MIN_RANGE_WIDTHS[uses24HourClock ? 'clock24' : 'clock12'];
  const hasRoom = frame.width >= (isOneLine ? MIN_RANGE_WIDTHS.inline : ownLineWidth);

  return hasRoom
    ? formatMinuteRange(range.startMinute, range.endMinute)
    : formatMinuteOfDay(range.startMinute);
};

const getTitleVariant = (frame) => {
  if (isNarrowFrame(frame)) return 'micro';

  return frame.width < MIN_FULL_WIDTH ? 'label' : 'buttonCompact';
};

/** A block's `title`, the times of `range`, and `detail`, as far as its `frame` has room. */
const BlockText = ({ title, range, detail, frame, titleColor, timeColor, isDone }) => {
  const time = getTimeText(range, frame, useFormatters());
  const isOneLine = frame.height < TWO_LINE_HEIGHT;
  const canWrap =
    frame.width < MIN_FULL_WIDTH && frame.height >= (time ? THREE_LINE_HEIGHT : TWO_LINE_HEIGHT);

  return (
    <View style={[styles.text, isOneLine && styles.oneLine]}>
      <AppText
        {...TEXT_PROPS}
        variant={getTitleVariant(frame)}
        color={isDone ? 'textSecondary' : titleColor}
        numberOfLines={canWrap ? 2 : 1}
        style={[styles.title, isOneLine && styles.inlineTitle, isDone && styles.done]}
      >
        {title}
      </AppText>
      {time && (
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
