import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { headerHeightChanges } from './Toast';

interface ScreenHeaderProps {
  title: ReactNode;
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
          {typeof title === 'string' ? (
            <Text variant={onBack ? 'cardTitle' : 'title'} role="heading">
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle && <Text variant="caption">{subtitle}</Text>}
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
