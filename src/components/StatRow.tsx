import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

const MIN_COLUMN_WIDTH = 76;

export function StatRow({ stats }: { stats: Stat[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-end">
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="figure">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, gap: 2 },
});
