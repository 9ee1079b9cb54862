import { StyleSheet, View } from 'react-native';

import { getContentHeight, getLeadingWidth, isNarrowFrame } from './blockFrame';
import BlockText, { TWO_LINE_HEIGHT } from './BlockText';
import ItemBar from './ItemBar';
import { isTaskDone } from '../../domain/tasks';
import PendingIcon from '../common/PendingIcon';

/** The inside of a resting block. `hasCheckbox` leaves room for a `BlockCheckbox` over it. */
const BlockContent = ({ block, frame, tone, detail, hasCheckbox }) => {
  const height = getContentHeight(frame);
  const isNarrow = isNarrowFrame(frame);

  return (
    <View
      style={[
        styles.content,
        { height },
        isNarrow && styles.narrow,
        height < TWO_LINE_HEIGHT && styles.beforeHandle,
        hasCheckbox && { paddingLeft: getLeadingWidth(frame) },
      ]}
    >
      {!isNarrow && !block.task && (
        <ItemBar color={tone.fill} style={{ marginVertical: height / 5 }} />
      )}
      <BlockText
        title={block.title}
        range={block}
        detail={detail}
        frame={frame}
        timeColor={tone.accent}
        isDone={Boolean(block.task) && isTaskDone(block.task)}
      />
      {!isNarrow && block.isPending && <PendingIcon />}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12, paddingRight: 8 },
  beforeHandle: { paddingRight: 16 },
  narrow: { paddingLeft: 6, paddingRight: 3 },
});

export default BlockContent;
