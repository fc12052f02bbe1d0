import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { getErrorCode } from '@/api/errors';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonCards } from '@/components/StateCards';
import { Text } from '@/components/Text';
import { findShareCode, parseCodeInput, SHARE_CODE_LENGTH } from '@/domain/shareCode';
import { showErrorToast } from '@/features/common/showErrorToast';
import type { RootScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/sync/queries';

import { CodeInput } from './CodeInput';
import { JoinErrorBanner } from './JoinErrorBanner';
import { JoinPreviewCard } from './JoinPreviewCard';
import { ScannerCard } from './ScannerCard';
import { useCameraPermission } from './useCameraPermission';
import { useJoinPreview } from './useJoinPreview';

export function JoinScreen({ navigation, route }: RootScreenProps<'Join'>) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useCameraPermission();
  const [isPasteRejected, setIsPasteRejected] = useState(false);
  // The route holds the code, so a link that arrives while this screen is open replaces it.
  const code = route.params?.code ?? '';
  const preview = useJoinPreview(code);

  function changeCode(nextCode: string | null) {
    setIsPasteRejected(nextCode === null);
    if (nextCode === null) return;
    navigation.setParams({ code: nextCode });
    if (nextCode.length === SHARE_CODE_LENGTH) void KeyboardController.dismiss();
  }

  function pasteCode() {
    clipboard.readText().then((text) => changeCode(findShareCode(text)), showErrorToast);
  }

  function renderResult() {
    if (!isOnline) {
      return (
        <Banner
          icon="cloud-off-outline"
          message={t('sharing.join.offline')}
          detail={t('sharing.join.offlineDetail')}
        />
      );
    }
    if (preview.isLoading) return <SkeletonCards count={1} />;
    if (preview.isError) {
      return <JoinErrorBanner code={code} error={preview.error} onRetry={preview.refetch} />;
    }
    if (preview.data) return <JoinPreviewCard key={code} code={code} preview={preview.data} />;
    return <Text variant="secondary">{t('sharing.join.hint')}</Text>;
  }

  return (
    <Screen>
      <ScreenHeader title={t('sharing.join.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <ScannerCard
          permission={permission}
          hasInitialCode={code !== ''}
          onRequestPermission={requestPermission}
          onScanCode={changeCode}
        />
        <SectionHeader
          title={t(permission === 'denied' ? 'sharing.join.typeCode' : 'sharing.join.orTypeCode')}
          action={
            <Button
              variant="text"
              icon="content-paste"
              label={t('sharing.join.paste')}
              onPress={pasteCode}
            />
          }
        />
        <CodeInput
          code={code}
          isInvalid={getErrorCode(preview.error) === 'invalid_share_code'}
          onChangeText={(text) => changeCode(parseCodeInput(text, code))}
        />
        {isPasteRejected && <ErrorBanner message={t('sharing.join.noCodeInText')} />}
        {renderResult()}
      </ScreenScrollView>
    </Screen>
  );
}
