import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeError } from '@/api/errors';
import { ErrorBanner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/sync/queries';
import { colors, radii } from '@/theme';

interface RidesPlaceholderProps {
  query: UseQueryResult;
  skeletonHeight: number;
}

/** The offline, error or loading state of a card whose rides have not loaded. */
export function RidesPlaceholder({ query, skeletonHeight }: RidesPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <RidesNotice icon="cloud-off-outline" message={t('chains.rides.offline')} />;
  }
  if (query.isError) {
    return (
      <ErrorBanner
        message={t('chains.rides.failed')}
        detail={describeError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { height: skeletonHeight }]}
    >
      <ActivityIndicator aria-hidden color={colors.brand} />
    </View>
  );
}

export function RidesNotice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Row gap="medium">
      <IconTile icon={icon} tone="neutral" />
      <Text variant="secondary">{message}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.insetBackground,
  },
});
