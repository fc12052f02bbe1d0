import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import type { Bike } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { createJoinLink } from '@/domain/shareCode';
import { RequestDialog } from '@/features/common/RequestDialog';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { colors, radii, spacing } from '@/theme';

import { CodeBoxes } from './CodeBoxes';
import { useRegenerateCode } from './sharingMutations';

const QR_SIZE = 196;
/** Part of the image, because scanners need a light margin on whatever background it is shown. */
const QR_QUIET_ZONE = 20;

export function ShareCodeCard({ bike, code }: { bike: Bike; code: string }) {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const regenerateMutation = useRegenerateCode(bike.id);
  const [isConfirmingRegenerate, setIsConfirmingRegenerate] = useState(false);
  const qrRef = useRef<Svg>(null);
  const link = createJoinLink(code);

  function sendCode() {
    // The real name, because a nickname is private.
    const invitation = t('sharing.share.invitation', { bike: bike.name, link, code });
    sharing.shareText(invitation).catch(showErrorToast);
  }

  function copyCode() {
    clipboard
      .writeText(code)
      .then(() => showToast({ message: t('sharing.share.copied') }), showErrorToast);
  }

  function sendQrImage() {
    qrRef.current?.toDataURL((content) =>
      sharing
        .shareFile({
          name: `quietlink-${code}.png`,
          mimeType: 'image/png',
          content,
          encoding: 'base64',
        })
        .catch(showErrorToast),
    );
  }

  async function regenerateCode() {
    await regenerateMutation.mutateAsync();
    showToast({ message: t('sharing.regenerate.done') });
  }

  return (
    <Card isGlowing>
      <View accessible role="img" aria-label={t('sharing.share.qrLabel')} style={styles.qr}>
        <QRCode
          value={link}
          size={QR_SIZE}
          quietZone={QR_QUIET_ZONE}
          color={colors.screenBackground}
          backgroundColor={colors.white}
          getRef={(svg) => {
            qrRef.current = svg;
          }}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('sharing.share.codeLabel', { characters: [...code].join(' ') })}
        style={styles.code}
      >
        <CodeBoxes code={code} />
      </View>
      <Row wrap justify="space-evenly" style={styles.secondaryActions}>
        <Button
          variant="text"
          icon="content-copy"
          label={t('sharing.share.copy')}
          onPress={copyCode}
        />
        <Button
          variant="text"
          icon="qrcode"
          label={t('sharing.share.sendImage')}
          onPress={sendQrImage}
        />
      </Row>
      <Text variant="secondary" style={styles.explanation}>
        {t(
          bike.stravaLinkStatus === 'none'
            ? 'sharing.share.explanation'
            : 'sharing.share.linkedExplanation',
        )}
      </Text>
      <Row wrap align="stretch">
        <Button
          variant="filled"
          icon="share-variant-outline"
          label={t('sharing.share.send')}
          onPress={sendCode}
          style={styles.action}
        />
        <Button
          icon="refresh"
          label={t('sharing.regenerate.action')}
          onPress={() => setIsConfirmingRegenerate(true)}
          style={styles.action}
        />
      </Row>
      {isConfirmingRegenerate && (
        <RequestDialog
          title={t('sharing.regenerate.title')}
          message={t('sharing.regenerate.message')}
          confirmLabel={t('sharing.regenerate.confirm')}
          onConfirm={regenerateCode}
          onClose={() => setIsConfirmingRegenerate(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  qr: {
    alignSelf: 'center',
    marginVertical: spacing.tiny,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  code: { alignSelf: 'center', width: '100%', maxWidth: 300 },
  // The buttons' touch targets are taller than their labels.
  secondaryActions: { marginVertical: -spacing.small },
  explanation: { textAlign: 'center' },
  action: { flexGrow: 1 },
});
