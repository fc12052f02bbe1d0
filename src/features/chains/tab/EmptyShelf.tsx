import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/theme';

export function EmptyShelf() {
  const { t } = useTranslation();
  return (
    <Row gap="medium" style={styles.box}>
      <IconTile icon="tray" tone="neutral" />
      <Text variant="secondary">{t('chains.tab.emptyShelf')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.cardBorder,
  },
});
