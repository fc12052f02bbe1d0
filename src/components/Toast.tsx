import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, sizes, spacing } from '@/theme';

import { Banner, type BannerProps } from './Banner';

const TOP_OFFSET = 6;
const DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export interface ToastOptions extends Partial<BannerProps> {
  message: string;
}

/** Confirms a success by default. A toast with an action or a problem stays longer. */
export function showToast({ tone = 'ok', icon, ...options }: ToastOptions): void {
  const isSuccess = tone === 'ok';
  const props: BannerProps = {
    tone,
    icon: icon ?? (isSuccess ? 'check-circle-outline' : 'alert-circle-outline'),
    ...options,
  };
  ToastMessage.show({
    type: 'banner',
    props,
    visibilityTime: isSuccess && !options.action ? DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** Toasts cover the screen header, except for Back, so the card that changed stays visible. */
export function ToastHost({ hasBackButton }: { hasBackButton: boolean }) {
  const insets = useSafeAreaInsets();

  function renderToast({ props, isVisible, hide }: ToastConfigParams<BannerProps>) {
    if (!isVisible) return null;
    const { action } = props;
    const runAction = () => {
      hide();
      action?.onPress();
    };
    return (
      <View style={[styles.toast, hasBackButton && styles.besideBackButton]}>
        <Banner {...props} action={action && { ...action, onPress: runAction }} />
      </View>
    );
  }

  return <ToastMessage config={{ banner: renderToast }} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.small,
    borderRadius: radii.control,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  besideBackButton: { marginLeft: sizes.touchTarget },
});
