import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/List';
import { colors } from '@/theme';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  trailingIcon?: IconName;
  /** Disables the row, and is shown as its description. */
  disabledReason?: string;
  isCritical?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  trailingIcon,
  disabledReason,
  isCritical,
  isLoading,
  onPress,
}: SettingsRowProps) {
  const { t } = useTranslation();
  const color = isCritical ? 'statusCritical' : undefined;
  return (
    <ListRow
      leading={<Icon name={icon} size={22} color={color} />}
      title={label}
      titleColor={color}
      subtitle={disabledReason ?? description}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
        ) : (
          trailingIcon && <Icon name={trailingIcon} size={18} />
        )
      }
      isDisabled={isLoading || disabledReason !== undefined}
      onPress={onPress}
    />
  );
}
