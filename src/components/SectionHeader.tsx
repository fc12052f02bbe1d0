import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row justify="space-between" wrap style={action ? styles.withAction : styles.titleOnly}>
      <Text
        variant="sectionLabel"
        role="heading"
        style={Boolean(action) && styles.titleBesideAction}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleOnly: { marginTop: spacing.tiny },
  // The action's touch target is taller than the label.
  withAction: { rowGap: 0, marginVertical: -spacing.small },
  titleBesideAction: { paddingVertical: spacing.small },
});
