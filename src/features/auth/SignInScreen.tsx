import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { ChainProgressBar } from '@/components/ProgressBar';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useServices } from '@/services/ServicesContext';
import type { EndedSession } from '@/sync/SessionManager';
import { spacing } from '@/theme';

import { useStravaSignIn } from './useStravaSignIn';

const BENEFITS = [
  { name: 'chains', icon: 'link-variant' },
  { name: 'reminders', icon: 'bell-outline' },
  { name: 'sharing', icon: 'account-multiple-outline' },
] as const;

export function SignInScreen({ session }: { session: EndedSession }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  return (
    <Screen>
      <ScreenScrollView footer={<SignInActions session={session} />}>
        <Column
          gap="large"
          justify="center"
          style={[styles.introduction, { paddingTop: insets.top }]}
        >
          <Row gap="medium">
            <Logo />
            <Text variant="title">{t('common.appName')}</Text>
          </Row>
          <Column gap="medium">
            <Text variant="headline" role="heading" style={isNarrow && styles.narrowHeadline}>
              {t('auth.headline')}
            </Text>
            <Text color="textSecondary">{t('auth.introduction')}</Text>
          </Column>
          <Column aria-hidden>
            <ChainProgressBar
              size="hero"
              tone="brand"
              ratio={0.72}
              accessibilityLabel={t('common.appName')}
            />
          </Column>
          <Column gap="medium">
            {BENEFITS.map(({ name, icon }) => (
              <Row key={name} gap="medium">
                <IconTile icon={icon} />
                <Text>{t(`auth.benefits.${name}`)}</Text>
              </Row>
            ))}
          </Column>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

function SignInActions({ session }: { session: EndedSession }) {
  const { t } = useTranslation();
  const { apiUrl, browser } = useServices();
  const { signIn, isPending, failure } = useStravaSignIn();
  const retryAction =
    failure === 'access_denied' ? undefined : { label: t('common.retry'), onPress: signIn };
  return (
    <Column gap="medium" style={styles.actions}>
      {failure && <ErrorBanner message={t(`auth.failure.${failure}`)} action={retryAction} />}
      {!failure && session.status === 'signed_out' && session.isAccountDeleted && (
        <Banner icon="check-circle-outline" tone="ok" message={t('settings.deletion.done')} />
      )}
      {!failure && session.status === 'expired' && (
        <Banner icon="clock-alert-outline" tone="due" message={t('auth.sessionExpired')} />
      )}
      <Button
        variant="strava"
        label={t('auth.continueWithStrava')}
        isLoading={isPending}
        onPress={signIn}
      />
      <Column align="center">
        <Text variant="caption" style={styles.notice}>
          {t('auth.dataNotice')}
        </Text>
        <Button
          variant="text"
          label={t('auth.privacy')}
          onPress={() => browser.openPage(`${apiUrl}/privacy`)}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingHorizontal: spacing.small },
  narrowHeadline: { fontSize: 28, lineHeight: 34 },
  actions: { paddingHorizontal: spacing.small },
  notice: { textAlign: 'center' },
});
