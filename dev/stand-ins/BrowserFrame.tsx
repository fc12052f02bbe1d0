import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NotificationPanel } from './notifications/NotificationPanel';

const PHONE_WIDTH = 390;
const MIN_WIDTH_WITH_PANEL = 700;

/** In a wide window, keeps the app at a phone's width with the notification centre beside it. */
export function BrowserFrame({ children }: PropsWithChildren) {
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_WITH_PANEL;
  return (
    <View style={styles.window}>
      <View style={hasPanel ? styles.phone : styles.fullWidth}>{children}</View>
      {hasPanel && <NotificationPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 24,
    backgroundColor: '#0b0c13',
  },
  phone: { width: PHONE_WIDTH, overflow: 'hidden' },
  fullWidth: { flex: 1 },
});
