import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LIST_WINDOW_SIZE } from './LibraryList';

/** The number of rows in one list height on the smallest phone at the largest text size. */
const MIN_VISIBLE_ROW_COUNT = 3;

interface DragWindow {
  windowSize: number;
  onDragStart: (event: { index: number }) => void;
  onIndexChange: (event: { index: number }) => void;
  resetWindowSize: () => void;
}

/**
 * A dragged row keeps its original index until it is dropped, and FlatList unmounts it when
 * auto-scroll takes that index out of the window. So the window grows with the drag distance.
 */
export function useDragWindow(): DragWindow {
  const startIndex = useSharedValue(0);
  const [distanceInListHeights, setDistanceInListHeights] = useState(0);

  const onDragStart = useCallback(
    ({ index }: { index: number }) => {
      'worklet';
      startIndex.set(index);
    },
    [startIndex],
  );

  const onIndexChange = useCallback(
    ({ index }: { index: number }) => {
      'worklet';
      const distanceInRows = Math.abs(index - startIndex.get());
      scheduleOnRN(setDistanceInListHeights, Math.floor(distanceInRows / MIN_VISIBLE_ROW_COUNT));
    },
    [startIndex],
  );

  return {
    // Half of the window lies on each side of the visible rows.
    windowSize: LIST_WINDOW_SIZE + 2 * distanceInListHeights,
    onDragStart,
    onIndexChange,
    resetWindowSize: () => setDistanceInListHeights(0),
  };
}
