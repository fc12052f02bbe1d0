import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { parseJoinLink } from '@/domain/shareCode';
import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import { colors, radii, spacing } from '@/theme';

const FOREIGN_QR_MESSAGE_DURATION_MS = 3000;

interface ScannerCardProps {
  permission: CameraPermission | null;
  /** A link has supplied the code, so the camera starts only on request. */
  hasInitialCode: boolean;
  onRequestPermission: () => void;
  onScanCode: (code: string) => void;
}

/** The camera in each of its states. It stops at the first code, so it cannot overwrite typing. */
export function ScannerCard({
  permission,
  hasInitialCode,
  onRequestPermission,
  onScanCode,
}: ScannerCardProps) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const [status, setStatus] = useState<'scanning' | 'stopped' | 'failed'>(
    hasInitialCode ? 'stopped' : 'scanning',
  );

  function startScanning() {
    setStatus('scanning');
    if (permission !== 'granted') onRequestPermission();
  }

  function acceptCode(code: string) {
    setStatus('stopped');
    void haptics.playLightImpact();
    onScanCode(code);
  }

  if (permission === 'denied') {
    return (
      <Banner
        icon="camera-off-outline"
        message={t('sharing.join.cameraDenied')}
        action={{ label: t('sharing.join.openSettings'), onPress: camera.openSettings }}
      />
    );
  }
  // Without the card, Confirm fits on a small screen.
  if (status === 'stopped') {
    return <Button icon="camera-outline" label={t('sharing.join.scan')} onPress={startScanning} />;
  }
  if (permission === null) return <Card style={styles.card} />;
  if (permission === 'undetermined') {
    return (
      <Card style={styles.card}>
        <Icon name="qrcode-scan" size={48} color="textSecondary" />
        <Text variant="secondary" style={styles.message}>
          {t('sharing.join.cameraPurpose')}
        </Text>
        <Button
          variant="tinted"
          icon="camera-outline"
          label={t('sharing.join.scan')}
          onPress={startScanning}
        />
      </Card>
    );
  }
  if (status === 'failed') {
    return <Banner icon="camera-off-outline" message={t('sharing.join.cameraUnavailable')} />;
  }
  return <Viewfinder onScanCode={acceptCode} onError={() => setStatus('failed')} />;
}

interface ViewfinderProps extends Pick<ScannerCardProps, 'onScanCode'> {
  onError: () => void;
}

function Viewfinder({ onScanCode, onError }: ViewfinderProps) {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  // The stack keeps a covered screen mounted, where the camera would stay on.
  const isFocused = useIsFocused();
  const [isForeignQr, setIsForeignQr] = useState(false);

  useEffect(() => {
    if (!isForeignQr) return;
    const timeout = setTimeout(() => setIsForeignQr(false), FOREIGN_QR_MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isForeignQr]);

  function handleScan(text: string) {
    const code = parseJoinLink(text);
    if (code === null) setIsForeignQr(true);
    else onScanCode(code);
  }

  return (
    <Card style={styles.card}>
      {isFocused && <QrScanner onScan={handleScan} onError={onError} />}
      <View style={[styles.frame, isForeignQr && styles.invalidFrame]}>
        <Icon name="qrcode-scan" size={48} color="controlBorder" />
      </View>
      <View style={styles.caption}>
        <Text
          variant="secondary"
          color={isForeignQr ? 'statusDue' : 'textPrimary'}
          aria-live="polite"
          style={styles.message}
        >
          {t(isForeignQr ? 'sharing.join.foreignQr' : 'sharing.join.scanHint')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.insetBackground,
  },
  frame: {
    width: 144,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    pointerEvents: 'none',
  },
  invalidFrame: { borderColor: colors.statusDue },
  // Opaque, so that the text keeps its contrast over any camera image.
  caption: {
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.tag,
    backgroundColor: colors.insetBackground,
  },
  message: { textAlign: 'center' },
});
