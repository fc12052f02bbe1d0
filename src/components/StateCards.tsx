import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface MessageProps {
  title: string;
  message: string;
}

/** Its children are the actions that fill the screen. */
export function EmptyCard({
  graphic,
  title,
  message,
  children,
}: PropsWithChildren<MessageProps & { graphic: ReactNode }>) {
  return (
    <Card style={styles.card}>
      {graphic}
      <Column gap="small">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      {children}
    </Card>
  );
}

export function ErrorCard({
  title,
  message,
  onRetry,
  isRetrying,
}: MessageProps & { onRetry: () => void; isRetrying?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyCard
      graphic={<IconTile icon="alert-circle-outline" tone="critical" />}
      title={title}
      message={message}
    >
      <Button label={t('common.retry')} icon="refresh" isLoading={isRetrying} onPress={onRetry} />
    </EmptyCard>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Column gap="medium" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (count + 1) }}>
          <View style={[styles.line, { width: '45%' }]} />
          <View style={[styles.line, { width: '70%' }]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, paddingVertical: 22 },
  line: { height: 14, borderRadius: radii.tag, backgroundColor: colors.divider },
});
