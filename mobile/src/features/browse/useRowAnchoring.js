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
    // The list looks for the row being read only among those it has drawn: about four either way.
    drawDistance: 500,
    onScroll: ({ nativeEvent }) => setHeaderInView(nativeEvent.contentOffset.y < headerHeight.current),
    onHeaderLayout({ nativeEvent }) {
      headerHeight.current = nativeEvent.layout.height;
    },
  };
}
