import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

interface Overlay {
  requestClose: () => void;
  closed: Promise<void>;
}

/** The mounted sheets and dialogs, oldest first. */
const overlays = new Set<Overlay>();

/** Registers the component as an overlay for as long as it is mounted. */
export function useOverlay(onCloseRequest?: () => void): void {
  const requestClose = useEffectEvent(() => onCloseRequest?.());
  useEffect(() => {
    let resolveClosed: () => void;
    const closed = new Promise<void>((resolve) => (resolveClosed = resolve));
    const overlay = { requestClose: () => requestClose(), closed };
    overlays.add(overlay);
    return () => {
      overlays.delete(overlay);
      resolveClosed();
    };
  }, []);
}

/**
 * Returns a function that closes the open overlays from the top, then calls `onClosed`. It waits
 * for the user while a dialog is unanswered or a form holds unsaved input.
 */
export function useCloseOverlays(): (onClosed: () => void) => void {
  // Signing out also closes every overlay, and unmounts the caller.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallback(async (onClosed: () => void) => {
    for (const overlay of [...overlays].reverse()) {
      overlay.requestClose();
      await overlay.closed;
    }
    if (isMountedRef.current) onClosed();
  }, []);
}
