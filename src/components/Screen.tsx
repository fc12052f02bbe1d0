import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The root of a screen: a `ScreenHeader`, then a `ScreenScrollView` or a `ScreenList`. */
export function Screen({ children }: PropsWithChildren) {
  return <View style={styles.screen}>{children}</View>;
}

interface ScreenScrollViewProps extends PropsWithChildren {
  refresh?: Refresh;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

export function ScreenScrollView({ refresh, footer, children }: ScreenScrollViewProps) {
  const { tabBarHeight, bottomInset } = useBottomEdge();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: spacing.page + bottomInset };
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.large}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && createRefreshControl(refresh)}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <View
            style={[styles.footer, bottomPadding]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

/** A virtualised list with the page's margins. */
export function ScreenList<Item>({
  refresh,
  contentContainerStyle,
  ...props
}: FlatListProps<Item> & { refresh?: Refresh }) {
  const { bottomInset } = useBottomEdge();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refresh && createRefreshControl(refresh)}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.page + bottomInset },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** A tab bar covers the bottom safe area; without one, the screen must. */
function useBottomEdge() {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return {
    tabBarHeight: tabBarHeight ?? 0,
    bottomInset: tabBarHeight === undefined ? insets.bottom : 0,
  };
}

function createRefreshControl({ isRefreshing, onRefresh }: Refresh) {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1, gap: spacing.medium, padding: spacing.page },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.small,
    backgroundColor: colors.screenBackground,
  },
});
