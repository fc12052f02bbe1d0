import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { findNextChain } from '@/domain/chainStatus';

import type { ChainActionProps } from '../props';
import { useFitChain } from '../useFitChain';

interface NoChainFittedCardProps extends Pick<ChainActionProps, 'onAction'> {
  bike: Bike;
  onAddChain: () => void;
}

export function NoChainFittedCard({ bike, onAction, onAddChain }: NoChainFittedCardProps) {
  const { t } = useTranslation();
  const fitChain = useFitChain(bike.id);
  const suggestedChain = findNextChain(bike);
  return (
    <Card isGlowing role="group" aria-label={t('chains.noneFitted.title')}>
      <Row gap="medium">
        <IconTile icon="link-variant-off" tone="due" />
        <Text variant="title" role="heading">
          {t('chains.noneFitted.title')}
        </Text>
      </Row>
      <Text color="textSecondary">{t('chains.noneFitted.message')}</Text>
      {suggestedChain ? (
        <>
          <Button
            variant="filled"
            icon="link-variant"
            label={t('chains.fit.named', { chain: suggestedChain.label })}
            onPress={() => fitChain(suggestedChain)}
          />
          <Button
            label={t('chains.noneFitted.choose')}
            onPress={() => onAction('swap', suggestedChain)}
          />
        </>
      ) : (
        <Button variant="filled" icon="plus" label={t('chains.add.first')} onPress={onAddChain} />
      )}
    </Card>
  );
}
