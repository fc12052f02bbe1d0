import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface Stat {
  label: string;
  value: string;
}

/** Columns sized by their text. On a narrow screen each stat takes a line instead. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const isNarrow = useIsNarrow();
  return (
    <Row wrap align="flex-end" gap={isNarrow ? 'tiny' : 'small'}>
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isNarrow ? styles.line : styles.column}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="figure">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
