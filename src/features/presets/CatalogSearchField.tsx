import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme';

interface CatalogSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function CatalogSearchField({ query, onChange, autoFocus }: CatalogSearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close"
        accessibilityLabel={t('presets.catalog.clear')}
        onPress={() => onChange('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      label={t('presets.catalog.placeholder')}
      placeholder={t('presets.catalog.placeholder')}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={query !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target reaches the edge of the field.
  clearButton: { marginRight: -spacing.medium },
});
