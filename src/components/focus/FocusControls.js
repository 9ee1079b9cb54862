import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFocusActionMutation, useStartFocusMutation } from '../../hooks/focusQueries';
import { playLightHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import IconButton from '../common/IconButton';
import TileButton from '../common/TileButton';

const MAIN_ACTIONS = {
  idle: { action: 'start', icon: 'play' },
  running: { action: 'pause', icon: 'pause' },
  paused: { action: 'resume', icon: null },
};

const FocusControls = ({ session }) => {
  const { t } = useTranslation();
  const startFocus = useStartFocusMutation();
  const focusAction = useFocusActionMutation();
  const { action, icon } = MAIN_ACTIONS[session?.state ?? 'idle'];

  const handleMainPress = () => {
    playLightHaptic();
    if (session === null) startFocus.mutate(null);
    else focusAction.mutate({ sessionId: session.id, action });
  };

  const handleReset = () =>
    focusAction.mutate(
      { sessionId: session.id, action: 'reset' },
      { onSuccess: ({ undo }) => showToast({ message: t('focus.wasReset'), onUndo: undo }) },
    );

  return (
    <View style={styles.row}>
      <TileButton
        label={t(`focus.${action}`)}
        icon={icon}
        variant="solid"
        tone="focus"
        onPress={handleMainPress}
        style={styles.mainButton}
      />
      <IconButton
        icon="refresh"
        label={t('focus.reset')}
        variant="tinted"
        tone="focus"
        color="white"
        isDisabled={session === null}
        onPress={handleReset}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mainButton: { flex: 1, paddingHorizontal: 2 },
});

export default FocusControls;
