import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { Chain } from '@/api/types';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { PendingTag } from '@/features/common/PendingTag';
import { spacing } from '@/theme';

import { useIsChainPending } from './useIsChainPending';

/** A card's label, then the chain's pending mark and the status tag given as children. */
export function ChainCardHeading({
  chain,
  title,
  children,
}: PropsWithChildren<{ chain: Chain; title: string }>) {
  const isPending = useIsChainPending(chain);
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
