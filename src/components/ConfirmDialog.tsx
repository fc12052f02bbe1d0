import { ActionPair } from './ActionPair';
import { Dialog, type DialogContentProps } from './Dialog';

export interface ConfirmDialogProps extends DialogContentProps {
  confirmLabel: string;
  cancelLabel?: string;
  isCritical?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isCritical,
  isLoading,
  isDisabled,
  onConfirm,
  onCancel,
  ...contentProps
}: ConfirmDialogProps) {
  const variant = isCritical ? 'filledCritical' : 'filled';
  return (
    <Dialog
      {...contentProps}
      onDismiss={onCancel}
      actions={
        <ActionPair
          cancelLabel={cancelLabel}
          onCancel={onCancel}
          confirm={{ label: confirmLabel, variant, isLoading, isDisabled, onPress: onConfirm }}
        />
      }
    />
  );
}
