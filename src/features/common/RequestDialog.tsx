import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/api/errors';
import { ErrorBanner } from '@/components/Banner';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/ConfirmDialog';
import { useIsOnline } from '@/sync/queries';

import { ConnectionRequiredBanner } from './ConnectionBanner';

interface RequestDialogProps extends Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'isCritical' | 'children'
> {
  /** The dialog closes when this resolves, and shows why if it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that needs a connection. */
export function RequestDialog({
  onConfirm,
  onClose,
  children,
  ...dialogProps
}: RequestDialogProps) {
  const isOnline = useIsOnline();
  const request = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <ConfirmDialog
      isLoading={request.isPending}
      isDisabled={!isOnline}
      onConfirm={() => request.mutate()}
      onCancel={onClose}
      {...dialogProps}
    >
      {children}
      {!isOnline && <ConnectionRequiredBanner />}
      {isOnline && request.isError && <ErrorBanner message={describeError(request.error)} />}
    </ConfirmDialog>
  );
}
