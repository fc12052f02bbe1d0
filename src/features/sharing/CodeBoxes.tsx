import { StyleSheet, View } from 'react-native';

import { fieldStyles } from '@/components/Field';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SHARE_CODE_LENGTH } from '@/domain/shareCode';
import { fonts } from '@/theme';

interface CodeBoxesProps {
  code: string;
  focusedIndex?: number;
  isInvalid?: boolean;
}

/** One box for each character. Decorative: the control around it carries the label. */
export function CodeBoxes({ code, focusedIndex, isInvalid }: CodeBoxesProps) {
  return (
    <Row aria-hidden>
      {Array.from({ length: SHARE_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            fieldStyles.box,
            styles.box,
            index === focusedIndex && fieldStyles.focused,
            isInvalid && fieldStyles.invalid,
          ]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.2} style={styles.character}>
            {code.charAt(index)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 54, justifyContent: 'center', paddingHorizontal: 0 },
  character: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
});
