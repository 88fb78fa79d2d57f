import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A screen stays mounted beneath others, so its prices would be stale when the user comes back to it. */
export function useRefreshOnReturn(refresh) {
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (visited.current) refresh();
      visited.current = true;
    }, [refresh]),
  );
}
