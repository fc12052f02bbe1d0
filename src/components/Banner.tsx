import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, getToneBorder, radii, sizes, spacing, toneColors, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** At a font scale of 1. With less room beside it, the action moves below the message. */
const MIN_CONTENT_WIDTH = 150;
const MIN_CONTENT_WIDTH_WITH_DETAIL = 190;

export interface BannerProps {
  icon: IconName;
  message: string;
  detail?: string;
  tone?: Tone;
  action?: Omit<ButtonProps, 'variant'>;
}

export function Banner({ icon, message, detail, tone = 'neutral', action }: BannerProps) {
  const { fontScale } = useWindowDimensions();
  const minContentWidth = detail ? MIN_CONTENT_WIDTH_WITH_DETAIL : MIN_CONTENT_WIDTH;
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'critical' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { borderColor: getToneBorder(tone) },
        tone === 'brand' && styles.brand,
      ]}
    >
      <Row style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>
        <Icon name={icon} size={19} color={toneColors[tone]} />
        <Column fill>
          <Text variant="secondary" color="textPrimary">
            {message}
          </Text>
          {detail && <Text variant="secondary">{detail}</Text>}
        </Column>
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

export function ErrorBanner(props: Omit<BannerProps, 'icon' | 'tone'>) {
  return <Banner icon="alert-circle-outline" tone="critical" {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    rowGap: 0,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.insetBackground,
  },
  brand: { backgroundColor: colors.brandBackground },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
});
