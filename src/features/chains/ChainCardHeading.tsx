import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { PendingTag } from '@/features/common/PendingTag';
import { spacing } from '@/theme';

import type { ChainProps } from './props';
import { useIsChainPending } from './useIsChainPending';

/** A card's label, then the chain's pending mark and the status tag given as children. */
export function ChainCardHeading({
  bike,
  chain,
  title,
  children,
}: PropsWithChildren<ChainProps & { title: string }>) {
  const isPending = useIsChainPending(bike, chain);
  return (
    <Row wrap justify="space-between">
      <Text variant="sectionLabel" role="heading">
        {title}
      </Text>
      <Row wrap style={styles.tags}>
        {isPending && <PendingTag />}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1, rowGap: spacing.tiny },
});
