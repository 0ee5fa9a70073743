import { useEffect, useRef, useState } from "react";
import type { FlatList } from "react-native";

/**
 * Which of a grid's photos is open in full screen. The grid scrolls along behind it, so closing
 * returns to the photo last seen.
 */
export function usePhotoViewer<Photo>() {
  const list = useRef<FlatList<Photo>>(null);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const [index, setIndex] = useState(0);

  function open(photoIndex: number) {
    setTappedIndex(photoIndex);
    setIndex(photoIndex);
  }

  useEffect(() => {
    if (!list.current || tappedIndex === null || index === tappedIndex) return;
    // A FlatList with columns counts rows.
    const row = Math.floor(index / (list.current.props.numColumns ?? 1));
    list.current.scrollToIndex({ index: row, viewPosition: 0.5, animated: false });
  }, [index, tappedIndex]);

  /** A row that has not been rendered yet has no known position, so it is estimated. */
  function onScrollToIndexFailed(row: { index: number; averageItemLength: number }) {
    list.current?.scrollToOffset({ offset: row.index * row.averageItemLength, animated: false });
  }

  return {
    isOpen: tappedIndex !== null,
    open,
    listProps: { ref: list, onScrollToIndexFailed },
    viewerProps: { index, onIndexChange: setIndex, onClose: () => setTappedIndex(null) },
  };
}
