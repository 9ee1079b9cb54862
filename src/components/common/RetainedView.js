import { StyleSheet, View } from 'react-native';

import { useIsFirstRender } from '../../hooks/useIsFirstRender';
import { useViewSelection, ViewSelectionContext } from '../../hooks/useLocalQuery';

/**
 * One of several views that take turns filling a clipping parent. Unless `isShown`, it waits
 * beside the parent with its queries paused, so that showing it mounts nothing.
 */
const RetainedView = ({ isShown, children }) => {
  const isFirstRender = useIsFirstRender();
  const isSelected = useViewSelection(isShown);

  if (isFirstRender && !isShown) return null;

  return (
    <View aria-hidden={!isShown} style={[styles.view, !isShown && styles.hidden]}>
      <ViewSelectionContext value={isSelected}>{children}</ViewSelectionContext>
    </View>
  );
};

const styles = StyleSheet.create({
  view: { position: 'absolute', inset: 0, transform: [{ translateX: 0 }] },
  hidden: { transform: [{ translateX: '100%' }] },
});

export default RetainedView;
