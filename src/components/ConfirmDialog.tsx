import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, spacing } from '@/theme';

import { ActionPair } from './ActionPair';
import { Card } from './Card';
import { Text } from './Text';

export interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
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
  title,
  message,
  confirmLabel,
  cancelLabel,
  isCritical,
  isLoading,
  isDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const variant = isCritical ? 'filledCritical' : 'filled';
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.container}
      >
        <Card role="alertdialog" aria-label={title} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
          </ScrollView>
          <ActionPair
            cancelLabel={cancelLabel}
            onCancel={onCancel}
            confirm={{ label: confirmLabel, variant, isLoading, isDisabled, onPress: onConfirm }}
          />
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '90%', marginHorizontal: spacing.page },
  card: { flexShrink: 1, gap: 20, padding: 20, borderRadius: radii.sheet },
  content: { gap: spacing.small },
});
