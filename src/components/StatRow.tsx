import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** Columns are sized by their text, so one that does not fit moves to the next line whole. */
export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row wrap align="flex-end">
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="figure">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
