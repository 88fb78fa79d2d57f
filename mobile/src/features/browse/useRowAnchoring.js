import { useRef, useState } from 'react';

/**
 * Holds the rows being read in place while others sell above them. Not while the list's header is in view,
 * where a new first row would push the map off the screen.
 */
export function useRowAnchoring() {
  const headerHeight = useRef(Infinity);
  const [headerInView, setHeaderInView] = useState(true);
  return {
    maintainVisibleContentPosition: { disabled: headerInView },
    onScroll: ({ nativeEvent }) => setHeaderInView(nativeEvent.contentOffset.y < headerHeight.current),
    onHeaderLayout({ nativeEvent }) {
      headerHeight.current = nativeEvent.layout.height;
    },
  };
}
