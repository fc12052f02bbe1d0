import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeError, getErrorCode } from '@/api/errors';
import { Banner, ErrorBanner } from '@/components/Banner';
import { useBikes } from '@/sync/queries';

interface JoinErrorBannerProps {
  code: string;
  error: unknown;
  onRetry?: () => void;
}

/** Says why a code was refused, and offers the next step. */
export function JoinErrorBanner({ code, error, onRetry }: JoinErrorBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownBike = useBikes().find((bike) => bike.shareCode === code);
  const message = describeError(error);

  // A helper's copy of a bike has no share code, so a joined bike is found through the Garage.
  const openAction = ownBike
    ? {
        label: t('sharing.join.openBike'),
        onPress: () => navigation.dispatch(StackActions.replace('Bike', { bikeId: ownBike.id })),
      }
    : {
        label: t('sharing.join.openGarage'),
        onPress: () => navigation.dispatch(StackActions.popTo('Main', { screen: 'Garage' })),
      };

  switch (getErrorCode(error)) {
    case 'own_bike':
    case 'already_member':
      return <Banner tone="brand" icon="bike" message={message} action={openAction} />;
    case 'invalid_share_code':
      return <ErrorBanner message={message} detail={t('sharing.join.invalidCodeDetail')} />;
    default:
      return (
        <ErrorBanner
          message={message}
          action={onRetry && { label: t('common.retry'), onPress: onRetry }}
        />
      );
  }
}
