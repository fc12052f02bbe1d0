import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Portal } from './Portal';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { hideToast } from './Toast';

const ANIMATION = { duration: 220 };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetHandle {
  /** Slides the sheet out, then calls `onClose` and `afterClose`, which can open another sheet. */
  close(afterClose?: () => void): void;
}

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays at the bottom of the sheet, above the keyboard. */
  footer?: ReactNode;
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean;
  /** Called once the sheet is off screen. The parent then unmounts it. */
  onClose: () => void;
  /** When set, the backdrop and the back button call this instead of closing, and dragging is off. */
  onDismissAttempt?: () => void;
  ref?: Ref<SheetHandle>;
}

/** Null outside a sheet. */
export const SheetContext = createContext<{ footer: ReactNode; hasOpened: boolean } | null>(null);

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  footer,
  isFullHeight,
  onClose,
  onDismissAttempt,
  ref,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  const [hasOpened, setHasOpened] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // An earlier toast, or the keyboard of a field beneath the sheet, would cover it.
  useEffect(() => {
    hideToast();
    void KeyboardController.dismiss();
  }, []);

  function closeSheet() {
    void KeyboardController.dismiss();
    bottomSheetRef.current?.forceClose();
    setIsClosing(true);
  }
  const dismissSheet = onDismissAttempt ?? closeSheet;
  useImperativeHandle(ref, () => ({
    close(afterClose) {
      afterCloseRef.current = afterClose;
      closeSheet();
    },
  }));

  // The library reports no close for a sheet that is still being laid out, so a timer ends it.
  const finishClosing = useEffectEvent(() => {
    onClose();
    afterCloseRef.current?.();
  });
  useEffect(() => {
    if (!isClosing) return;
    const timeout = setTimeout(() => finishClosing(), ANIMATION.duration);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  const handleBackPress = useEffectEvent(() => {
    dismissSheet();
    return true;
  });
  useEffect(
    () => BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove,
    [],
  );

  const footerView = (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer && (
        <Column gap="small" style={styles.footerContent}>
          {footer}
        </Column>
      )}
    </View>
  );

  return (
    <Portal onCloseRequest={dismissSheet}>
      <SheetContext value={{ footer: footerView, hasOpened }}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={dismissSheet}
              style={styles.backdrop}
            />
          </Animated.View>
          <BottomSheet
            ref={bottomSheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION}
            topInset={insets.top + spacing.large}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableDynamicSizing={!isFullHeight}
            enablePanDownToClose={!onDismissAttempt}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetDragHandle}
            footerComponent={SheetFooter}
            onChange={() => setHasOpened(true)}
            onClose={closeSheet}
          >
            <SheetScrollView footerHeight={footerHeight}>
              <Row>
                <Column fill>
                  <Text variant="title" role="heading">
                    {title}
                  </Text>
                  {subtitle && <Text variant="secondary">{subtitle}</Text>}
                </Column>
                {/* A full-height sheet leaves no backdrop to tap. */}
                {isFullHeight && (
                  <IconButton
                    icon="close"
                    accessibilityLabel={t('common.cancel')}
                    onPress={dismissSheet}
                  />
                )}
              </Row>
              {children}
            </SheetScrollView>
          </BottomSheet>
          {/* Absorbs a second tap on Save while the sheet slides out. */}
          {isClosing && (
            <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
          )}
        </View>
      </SheetContext>
    </Portal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetDragHandle() {
  return <View style={styles.dragHandle} />;
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(SheetContext)?.footer}</BottomSheetFooter>;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.medium,
    borderRadius: 2,
    backgroundColor: colors.controlBorder,
  },
  footer: { minHeight: spacing.small, backgroundColor: colors.cardBackground },
  footerContent: { padding: spacing.page, paddingTop: spacing.small },
});
