import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import type { ChainActionProps } from '../props';

export function ChainMenuButton({ chain, onAction }: Omit<ChainActionProps, 'bike'>) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="dots-vertical"
      accessibilityLabel={t('chains.tab.menu', { chain: chain.label })}
      onPress={() => onAction('show_menu', chain)}
    />
  );
}
