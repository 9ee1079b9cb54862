import { BODY_MAX_FONT_SCALE } from './fontScaleLimits';
import { TYPOGRAPHY } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';

const MAX_LINE_COUNT = 5;
const LARGE_TEXT_MAX_LINE_COUNT = 3;

/** Returns the height of text past which a message input scrolls, to leave room for its thread. */
export const useComposerTextHeight = ({ isSingleLine = false } = {}) => {
  const fontScale = Math.min(useWindowMetrics().fontScale, BODY_MAX_FONT_SCALE);
  const maxLineCount = useIsLargeText() ? LARGE_TEXT_MAX_LINE_COUNT : MAX_LINE_COUNT;

  return (isSingleLine ? 1 : maxLineCount) * TYPOGRAPHY.body.lineHeight * fontScale;
};
