import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns `onTap` without the second tap of a double tap. For a list that moves its rows after a
 * tap, where the second one would act on another row.
 */
export function useDoubleTapGuard<Item>(onTap: (item: Item) => void): (item: Item) => void {
  const lastTapTimeRef = useRef(-Infinity);
  return function handleTap(item) {
    const tapTime = performance.now();
    if (tapTime - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = tapTime;
    onTap(item);
  };
}
