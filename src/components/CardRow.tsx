import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';

/** Content with buttons beside it. Where both do not fit, the buttons fill a line of their own. */
export function CardRow({ buttons, children }: PropsWithChildren<{ buttons: ReactNode }>) {
  return (
    <Row wrap>
      <Column style={styles.content}>{children}</Column>
      <Row wrap style={styles.buttons}>
        {buttons}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // On a shared line the content takes nearly all of the free space.
  content: { flexGrow: 1000, maxWidth: '100%' },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
