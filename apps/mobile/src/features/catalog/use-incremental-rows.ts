import { useRef, useState, type RefAttributes } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 50;

interface IncrementalRows {
  renderedRowCount: number;
  scrollViewProps: ScrollViewProps & RefAttributes<ScrollView>;
  resetToFirstPage: () => void;
}

/**
 * Renders the rows that fill a ScrollView, and more as it scrolls. For a few hundred rows that
 * change on each keystroke, which a virtualised list would measure and then render again.
 */
export function useIncrementalRows(rowCount: number, estimatedRowHeight: number): IncrementalRows {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  const [pageCount, setPageCount] = useState(1);
  const renderedRowCount = pageCount * (Math.floor(pageHeight / estimatedRowHeight) + 1);

  function addPage(): void {
    if (renderedRowCount < rowCount) setPageCount(pageCount + 1);
  }

  return {
    renderedRowCount,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => setPageHeight(nativeEvent.layout.height),
      onScroll({ nativeEvent: { contentOffset, contentSize } }) {
        const distanceToEnd = contentSize.height - contentOffset.y - pageHeight;
        if (contentOffset.y > 0 && distanceToEnd < pageHeight) addPage();
      },
      // With small text the rows are shorter than estimated, and the list could not scroll.
      onContentSizeChange(_width, contentHeight) {
        if (contentHeight <= pageHeight) addPage();
      },
    },
    resetToFirstPage() {
      setPageCount(1);
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    },
  };
}
