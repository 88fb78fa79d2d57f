import { compareRows } from '@beehive-seats/core/rowOrder';
import { useMemo, useRef, useState } from 'react';

function withNewcomers(places, rows) {
  const placed = new Set(places.map(({ id }) => id));
  const newcomers = rows.filter(({ id }) => !placed.has(id));
  return newcomers.length > 0 ? [...places, ...newcomers].sort(compareRows) : places;
}

function fillPlaces(places, rows, complete) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  // Past the last row loaded, a missing one may only have moved to the next page.
  const isGone = (place) => complete || rows.some((row) => compareRows(place, row) < 0);
  return places.map((place) => byId.get(place.id) ?? { ...place, gone: isGone(place) });
}

/**
 * Once the reader has scrolled past the header, each row keeps its place: a repriced one changes where it is, and
 * one that leaves is marked `gone`. Rows are then only ever added, which is the one change that FlashList always
 * holds its position through.
 */
export function useSteadyRows({ rows, complete }) {
  const headerHeight = useRef(Infinity);
  const [held, setHeld] = useState(null);
  const places = useMemo(() => held && withNewcomers(held, rows), [held, rows]);
  if (places !== held) setHeld(places);

  return {
    rows: useMemo(() => (places ? fillPlaces(places, rows, complete) : rows), [places, rows, complete]),
    onScroll({ nativeEvent }) {
      setHeld(nativeEvent.contentOffset.y < headerHeight.current ? null : (places ?? rows));
    },
    onHeaderLayout({ nativeEvent }) {
      headerHeight.current = nativeEvent.layout.height;
    },
  };
}
