import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countCodePoints } from '@/domain/fieldSchemas';

import { Text } from './Text';

/** "146 / 4,000". It warns instead of limiting the field, so pasted text is never truncated. */
export function CharacterCount({ text, maxLength }: { text: string; maxLength: number }) {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  return (
    <Text
      variant="secondary"
      color={length > maxLength ? 'statusCritical' : 'textSecondary'}
      style={styles.count}
    >
      {t('common.characterCount', { length, maxLength })}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
