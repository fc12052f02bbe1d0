import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { parseJoinLink } from '@/domain/shareCode';
import type { CameraPermission } from '@/services/QrScanner';
import { useServices } from '@/services/ServicesContext';
import { colors, radii, spacing, type ColorName } from '@/theme';

const FOREIGN_QR_MESSAGE_DURATION_MS = 3000;

interface ScannerCardProps {
  permission: CameraPermission | null;
  onRequestPermission: () => void;
  onScanCode: (code: string) => void;
}

/** The camera in each of its states. It stops at the first code, so it cannot overwrite typing. */
export function ScannerCard({ permission, onRequestPermission, onScanCode }: ScannerCardProps) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const [status, setStatus] = useState<'scanning' | 'scanned' | 'failed'>('scanning');

  function acceptCode(code: string) {
    setStatus('scanned');
    void haptics.playLightImpact();
    onScanCode(code);
  }

  if (permission === null) return <Card style={styles.card} />;
  if (permission === 'denied') {
    return (
      <Banner
        icon="camera-off-outline"
        message={t('sharing.join.cameraDenied')}
        action={{ label: t('sharing.join.openSettings'), onPress: camera.openSettings }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <IdleCard icon="qrcode-scan" color="textSecondary" message={t('sharing.join.cameraPurpose')}>
        <Button
          variant="tinted"
          icon="camera-outline"
          label={t('sharing.join.allowCamera')}
          onPress={onRequestPermission}
        />
      </IdleCard>
    );
  }
  if (status === 'failed') {
    return <Banner icon="camera-off-outline" message={t('sharing.join.cameraUnavailable')} />;
  }
  if (status === 'scanned') {
    return (
      <IdleCard icon="check-circle-outline" color="statusOk" message={t('sharing.join.scanned')}>
        <Button
          isCompact
          label={t('sharing.join.scanAgain')}
          onPress={() => setStatus('scanning')}
        />
      </IdleCard>
    );
  }
  return <Viewfinder onScanCode={acceptCode} onError={() => setStatus('failed')} />;
}

interface IdleCardProps extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
  message: string;
}

function IdleCard({ icon, color, message, children }: IdleCardProps) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={48} color={color} />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

interface ViewfinderProps extends Pick<ScannerCardProps, 'onScanCode'> {
  onError: () => void;
}

function Viewfinder({ onScanCode, onError }: ViewfinderProps) {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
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
      <QrScanner onScan={handleScan} onError={onError} />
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
