import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { EmptyCard } from '@/components/StateCards';
import { Text } from '@/components/Text';

interface FailureScreenProps {
  title: string;
  message: string;
  action: Omit<ButtonProps, 'variant'>;
}

/** Replaces the whole app, so it must not depend on the session or the navigator. */
export function FailureScreen({ title, message, action }: FailureScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenScrollView>
        <Column gap="large" justify="center" style={[styles.content, { paddingTop: insets.top }]}>
          <Row gap="medium">
            <Logo />
            <Text variant="title">{t('common.appName')}</Text>
          </Row>
          <EmptyCard
            graphic={<IconTile icon="link-variant-off" tone="critical" />}
            title={title}
            message={message}
          >
            <Button variant="filled" {...action} />
          </EmptyCard>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
