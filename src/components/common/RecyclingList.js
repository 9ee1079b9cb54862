import { FlashList } from '@shopify/flash-list';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { useStableCallback } from '../../hooks/useStableCallback';

const NO_ITEMS = [];

const IndexCheckContext = createContext(null);

const Cell = ({ index, onLayout, ...viewProps }) => {
  const isIndexInData = useContext(IndexCheckContext);

  const handleLayout = (event) => {
    if (isIndexInData(index)) onLayout(event);
  };

  return <View onLayout={handleLayout} {...viewProps} />;
};

/**
 * A `FlashList` that drops the layout event of a cell that `data` no longer has. FlashList throws
 * on such an event: https://github.com/Shopify/flash-list/issues/2291
 */
const RecyclingList = ({ data = NO_ITEMS, ...listProps }) => {
  const isIndexInData = useStableCallback((index) => index < data.length);

  return (
    <IndexCheckContext value={isIndexInData}>
      <FlashList data={data} CellRendererComponent={Cell} {...listProps} />
    </IndexCheckContext>
  );
};

export default RecyclingList;
