import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card with a divider between its children. */
export function ListCard({ children, style, ...props }: CardProps) {
  return (
    <Card style={[styles.card, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListRowProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Moves below the title when both do not fit. With `onPress`, it must not be a control. */
  trailing?: ReactNode;
  /** For long text: `trailing` moves below it before the text wraps. */
  isContentSized?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  isContentSized,
  onPress,
  isDisabled,
}: ListRowProps) {
  // The width below which `trailing` wraps grows with the text, so that no word is split.
  const flexBasis = 70 + 74 * useWindowDimensions().fontScale;
  const content = (
    <Row wrap justify="flex-end" style={styles.row}>
      <Row gap="medium" style={[styles.main, !isContentSized && { flexBasis }]}>
        {leading}
        <Column fill={!isContentSized} style={isContentSized && styles.contentSizedText}>
          {typeof title === 'string' ? (
            <Text variant="bodyMedium" color={titleColor}>
              {title}
            </Text>
          ) : (
            title
          )}
          {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
        </Column>
      </Row>
      {trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { minHeight: sizes.control, alignContent: 'center', paddingVertical: spacing.medium },
  main: { flexGrow: 1, maxWidth: '100%' },
  contentSizedText: { flexShrink: 1 },
});
