import { StyleSheet } from 'react-native';

import { ErrorBanner, type BannerProps } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/sync/queries';

import { ConnectionRequiredBanner } from './ConnectionBanner';

interface SaveFooterProps extends Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'> {
  /** Disables the button, and is shown above it. */
  disabledReason?: string;
  failure: Pick<BannerProps, 'message' | 'detail'> | null;
}

/** The footer of a full-screen form that needs a connection. */
export function SaveFooter({ disabledReason, failure, ...buttonProps }: SaveFooterProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <ConnectionRequiredBanner />}
      {isOnline && failure && <ErrorBanner {...failure} />}
      {isOnline && disabledReason && (
        <Text variant="secondary" aria-live="polite" style={styles.reason}>
          {disabledReason}
        </Text>
      )}
      <Button
        variant="filled"
        isDisabled={!isOnline || disabledReason !== undefined}
        {...buttonProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'center' },
});
