import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

interface ActionPairProps {
  confirm: ButtonProps;
  onCancel: () => void;
  cancelLabel?: string;
}

/** A quiet Cancel beside the main action. */
export function ActionPair({ confirm, onCancel, cancelLabel }: ActionPairProps) {
  const { t } = useTranslation();
  return (
    <Row wrap align="stretch">
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} style={styles.cancel} />
      <Button variant="filled" style={styles.confirm} {...confirm} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 3 },
});
