import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCountdown, getPlannedSec } from '../../domain/focus';
import { usePalette } from '../../hooks/usePalette';
import { useRemainingSec } from '../../hooks/useRemainingSec';
import { useUser } from '../../hooks/useUser';
import AppText from '../common/AppText';
import PressableScale from '../common/PressableScale';
import ProgressRing from '../common/ProgressRing';

/** The countdown ring: the only component that renders on each tick. `session` may be null. */
const FocusDial = ({ session, task, caption, onPress }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { focusMin } = useUser();
  const plannedSec = getPlannedSec(session ?? { plannedMin: focusMin });
  const remainingSec = useRemainingSec(session) ?? plannedSec;
  const time = formatCountdown(remainingSec);

  return (
    <PressableScale
      label={t(task ? 'focus.timerOnTask' : 'focus.timer', { time, title: task?.title })}
      accessibilityHint={t('focus.chooseTaskHint')}
      onPress={onPress}
      style={styles.dial}
    >
      <ProgressRing
        fraction={remainingSec / plannedSec}
        tone="focus"
        endDotColor={palette.focusGradient[1]}
        size={106}
        strokeWidth={7}
      >
        <AppText variant="greeting" color="white" maxFontSizeMultiplier={1} style={styles.time}>
          {time}
        </AppText>
        <AppText
          variant="micro"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.caption}
        >
          {caption}
        </AppText>
      </ProgressRing>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  dial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 8 },
  time: { lineHeight: 27, fontVariant: ['tabular-nums'] },
  caption: { maxWidth: 82, opacity: 0.9 },
});

export default FocusDial;
