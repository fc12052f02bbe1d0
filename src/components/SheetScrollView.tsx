import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Leaves room for the line of hint or error below a field. */
const FIELD_MARGIN = 32;

/** A text field reports its view on focus, and null on blur. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/**
 * Keeps the focused field above the sheet's footer. The library shrinks a tall sheet to fit above
 * the keyboard, but does not scroll it.
 */
export function SheetScrollView({
  footerHeight,
  children,
}: PropsWithChildren<{ footerHeight: number }>) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const visibleHeight = viewportHeight - footerHeight;

  useEffect(() => {
    if (!focusedField || !contentRef.current) return;
    focusedField.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_MARGIN - visibleHeight;
      if (scrollOffsetRef.current >= minOffset) return;
      scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }, [focusedField, visibleHeight]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        style={[styles.content, { paddingBottom: footerHeight + spacing.small }]}
      >
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.page },
});
