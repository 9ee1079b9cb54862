import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_IN } from '../common/fadeIn';
import { BAR_MAX_FONT_SCALE } from '../common/fontScaleLimits';
import Notice from '../common/Notice';

/** Points to the keyboard's dictation key, which no app can press for the user. */
const DictationHint = () => {
  const { t } = useTranslation();
  const message = t('assistant.composer.dictationHint');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Animated.View entering={FADE_IN}>
      <Notice icon="mic" tone="ai" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} message={message} />
    </Animated.View>
  );
};

export default DictationHint;
