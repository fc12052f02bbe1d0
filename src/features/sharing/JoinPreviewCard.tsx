import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Bike, Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';

import { JoinErrorBanner } from './JoinErrorBanner';
import { useJoinBike } from './sharingMutations';

interface JoinPreviewCardProps {
  code: string;
  preview: Schemas['JoinPreview'];
}

export function JoinPreviewCard({ code, preview }: JoinPreviewCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinMutation = useJoinBike();

  function openBike(bike: Bike) {
    navigation.dispatch(StackActions.replace('Bike', { bikeId: bike.id }));
    showToast({ message: t('sharing.join.joined') });
  }

  return (
    <Card isGlowing aria-live="polite">
      <Row gap="medium">
        <IconTile icon="bike" />
        <Column fill>
          <Text variant="cardTitle">{preview.bikeName}</Text>
          <Text variant="secondary">{t('sharing.join.ownedBy', { name: preview.ownerName })}</Text>
        </Column>
      </Row>
      <Text variant="secondary">{t('sharing.join.permissions')}</Text>
      {joinMutation.isError && <JoinErrorBanner code={code} error={joinMutation.error} />}
      <Button
        variant="filled"
        label={t('sharing.join.confirm')}
        isLoading={joinMutation.isPending}
        onPress={() => joinMutation.mutate(code, { onSuccess: openBike })}
      />
    </Card>
  );
}
