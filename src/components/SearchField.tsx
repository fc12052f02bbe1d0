import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ onChange, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.clearSearch')}
        onPress={() => onChange('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      placeholder={fieldProps.label}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={fieldProps.value !== '' && clearButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target reaches the edge of the field.
  clearButton: { marginRight: -spacing.medium },
});
