import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeError, getErrorCode } from '@/api/errors';
import { Banner, ErrorBanner } from '@/components/Banner';
import { showErrorToast } from '@/features/common/showErrorToast';

import { useJoinBike } from './sharingMutations';

interface JoinErrorBannerProps {
  code: string;
  error: unknown;
  onRetry?: () => void;
}

/** The reason why a code was refused, with the next action. */
export function JoinErrorBanner({ code, error, onRetry }: JoinErrorBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinMutation = useJoinBike();
  const message = describeError(error);

  // A helper's copy of a bike has no share code. For a member, joining only returns the bike.
  const openAction = {
    label: t('sharing.join.openBike'),
    isLoading: joinMutation.isPending,
    onPress: () =>
      joinMutation.mutate(code, {
        onSuccess: (bike) => navigation.dispatch(StackActions.replace('Bike', { bikeId: bike.id })),
        onError: showErrorToast,
      }),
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
