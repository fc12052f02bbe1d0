import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DisplayName } from '@/domain/displayNames';
import { colors, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { NameText } from './NameText';
import { Text } from './Text';
import { headerHeightChanges } from './Toast';

/** The header does not scroll, so its text grows as little as the tab bar's. */
const MAX_FONT_SCALE = 1.25;

interface ScreenHeaderProps {
  title: string | DisplayName;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** For several actions: they take a second row when they would crowd the title. */
  canWrapActions?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  canWrapActions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reportLayout = useHeightReporter();
  return (
    <Row
      testID="screen-header"
      wrap={canWrapActions}
      justify="flex-end"
      onLayout={reportLayout}
      style={[styles.header, { paddingTop: insets.top + spacing.small }]}
    >
      <Row style={[styles.main, !onBack && styles.withoutBack]}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            color="textPrimary"
            accessibilityLabel={t('common.back')}
            onPress={onBack}
          />
        )}
        <Column style={styles.titles}>
          <NameText
            role="heading"
            variant={onBack ? 'cardTitle' : 'title'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            name={typeof title === 'string' ? { realName: title, nickname: null } : title}
          />
          {subtitle && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      {actions && <Row style={styles.actions}>{actions}</Row>}
    </Row>
  );
}

/** Returns an `onLayout` handler that keeps toasts below this header while it has the focus. */
function useHeightReporter() {
  // Undefined on the start-up screens, which render outside the navigator.
  const navigation = use(NavigationContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const emitHeight = () => headerHeightChanges.emit(height);
    if (navigation?.isFocused()) emitHeight();
    return navigation?.addListener('focus', emitHeight);
  }, [navigation, height]);
  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    paddingHorizontal: spacing.tiny,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.screenBackground,
  },
  main: { flexGrow: 1, flexShrink: 1, gap: 0, maxWidth: '100%', minHeight: sizes.touchTarget },
  withoutBack: { paddingLeft: spacing.medium },
  titles: { flexShrink: 1, paddingRight: spacing.tiny },
  actions: { gap: 0 },
});
