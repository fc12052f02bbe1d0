import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { colors, radii, spacing } from '@/theme';

import { Card } from './Card';
import { Portal } from './Portal';
import { Text } from './Text';

export interface DialogContentProps extends PropsWithChildren {
  title: string;
  message: string;
}

interface DialogProps extends DialogContentProps {
  actions: ReactNode;
  onDismiss: () => void;
}

/** The frame of `ConfirmDialog` and `NoticeDialog`. Open for as long as it is mounted. */
export function Dialog({ title, message, actions, onDismiss, children }: DialogProps) {
  const { t } = useTranslation();
  // The keyboard of a field beneath the dialog would cover its buttons.
  useEffect(() => void KeyboardController.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        theme={{ colors: { backdrop: colors.backdrop } }}
        onDismiss={onDismiss}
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
          {actions}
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
