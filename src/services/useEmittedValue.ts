import { useCallback, useSyncExternalStore } from 'react';

import type { Emitter } from './subscription';

/** Reads `getValue` again whenever `emitter` emits. */
export function useEmittedValue<Value>(emitter: Emitter, getValue: () => Value): Value {
  const subscribe = useCallback(
    (listener: () => void) => emitter.subscribe(listener).remove,
    [emitter],
  );
  return useSyncExternalStore(subscribe, getValue);
}
