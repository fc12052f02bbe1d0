import { Portal as HostedPortal } from '@gorhom/portal';
import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlay } from './overlayStack';

interface PortalProps extends PropsWithChildren {
  /** Called when a link or an alert is about to open another screen. */
  onCloseRequest?: () => void;
}

/** Renders above every screen, the newest on top. Paper's own portal would bundle a whole icon font. */
export function Portal({ onCloseRequest, children }: PortalProps) {
  useOverlay(onCloseRequest);
  // The host renders its portals as a list, so each needs a key to keep its state.
  const id = useId();
  return (
    <HostedPortal>
      <View key={id} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </HostedPortal>
  );
}
