import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';

/** Content with buttons beside it. A button that does not fit moves to the next line. */
export function CardRow({ buttons, children }: PropsWithChildren<{ buttons: ReactNode }>) {
  // The buttons get no row of their own: Yoga stretches a row with a growing child to full width.
  return (
    <Row wrap>
      <Column style={styles.content}>{children}</Column>
      {buttons}
    </Row>
  );
}

const styles = StyleSheet.create({
  // So large that a button with `flexGrow: 1` grows only on a line without the content.
  content: { flexGrow: 1000, maxWidth: '100%' },
});
