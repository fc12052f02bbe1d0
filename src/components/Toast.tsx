import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import { Emitter } from '@/services/subscription';
import { colors, radii, sizes, spacing, toneColors } from '@/theme';

import type { BannerProps } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** The padding and border below a header's buttons. */
const HEADER_OVERLAP = 7;

interface ToastOptions extends Partial<Pick<BannerProps, 'tone' | 'icon' | 'action'>> {
  message: string;
}

/** `ScreenHeader` emits its height here while its screen has the focus. */
export const headerHeightChanges = new Emitter<number>();

/** Confirms a success by default. A toast with an action or a problem stays longer. */
export function showToast(options: ToastOptions): void {
  const { tone = 'ok', action, message } = options;
  ToastMessage.show({
    type: 'themed',
    props: options,
    visibilityTime: tone === 'ok' && !action ? DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  ToastMessage.hide();
}

/**
 * Keeps toasts clear of buttons. A main tab's header has room for one over its title. A header with
 * Back can be full, so there it sits in the gap between the header and the first card's content.
 */
export function ToastHost({ hasBackButton }: { hasBackButton: boolean }) {
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  useEffect(() => headerHeightChanges.subscribe(setHeaderHeight).remove, []);
  const top = hasBackButton ? headerHeight - HEADER_OVERLAP : insets.top + spacing.small;

  function renderToast({ props, isVisible }: ToastConfigParams<ToastOptions>) {
    if (!isVisible) return null;
    return <Toast {...props} style={hasBackButton ? styles.belowHeader : styles.overTitle} />;
  }

  return (
    <View testID="toast-host" style={[styles.host, { top }]}>
      <ToastMessage config={{ themed: renderToast }} topOffset={0} />
    </View>
  );
}

/** A tap dismisses it. Only the action is a control, so that none contains another. */
function Toast({ tone = 'ok', icon, message, action, style }: ToastOptions & { style: ViewStyle }) {
  const defaultIcon = tone === 'ok' ? 'check-circle-outline' : 'alert-circle-outline';

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <Touchable
      role={tone === 'critical' ? 'alert' : 'status'}
      accessible={false}
      tabIndex={-1}
      onPress={hideToast}
      style={[styles.toast, { borderColor: colors[toneColors[tone]] }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={19} color={toneColors[tone]} />
      <Text variant="secondary" color="textPrimary" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" {...action} onPress={runAction} style={styles.action} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Clipped, so that a toast slides out from behind the header instead of across its buttons.
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  belowHeader: { marginHorizontal: spacing.page },
  overTitle: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    marginLeft: spacing.medium,
    marginRight: sizes.touchTarget + spacing.small,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.insetBackground,
    boxShadow: `0 6px 12px ${colors.backdrop}`,
  },
  message: { paddingVertical: 9 },
  // The touch target is taller than a toast of one line.
  action: { marginVertical: -spacing.tiny, marginLeft: 'auto' },
});
