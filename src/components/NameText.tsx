import type { DisplayName } from '@/domain/displayNames';
import { fonts } from '@/theme';

import { Text, type TextProps } from './Text';

/** "Nickname (Real name)". It wraps and never truncates, so the real name stays visible. */
export function NameText({
  name,
  variant = 'cardTitle',
  ...props
}: { name: DisplayName } & Omit<TextProps, 'numberOfLines'>) {
  return (
    <Text variant={variant} {...props}>
      {name.nickname ?? name.realName}
      {name.nickname !== null && (
        <Text variant={variant} color="textSecondary" style={{ fontFamily: fonts.regular }}>
          {` (${name.realName})`}
        </Text>
      )}
    </Text>
  );
}
