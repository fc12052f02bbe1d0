import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, spacing } from '@/theme';

import { Banner, type BannerProps } from './Banner';

/** Below the screen header, so that Back stays reachable and Undo covers none of its buttons. */
const TOP_OFFSET = 64;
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

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

function renderToast({ props, isVisible, hide }: ToastConfigParams<BannerProps>) {
  if (!isVisible) return null;
  const { action } = props;
  const runAction = () => {
    hide();
    action?.onPress();
  };
  return (
    <View style={styles.toast}>
      <Banner {...props} action={action && { ...action, onPress: runAction }} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { banner: renderToast };

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.page,
    borderRadius: radii.control,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
});
