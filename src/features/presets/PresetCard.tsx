import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Preset } from '@/api/types';
import { Card } from '@/components/Card';
import { FadingDivider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countChains, type PresetUsage } from '@/domain/presets';
import { formatDistanceValue } from '@/domain/units';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { useUnit } from '@/sync/queries';

import { PresetUsageList } from './PresetUsageList';

const MIN_NAME_WIDTH = 160;

interface PresetCardProps {
  preset: Preset;
  usages: PresetUsage[];
  onPress: () => void;
}

export function PresetCard({ preset, usages, onPress }: PresetCardProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const { fontScale } = useWindowDimensions();
  const kind = t(`presets.kind.${preset.kind}`);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row wrap justify="flex-end">
          <Row gap="medium" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <IconTile icon={CHAIN_KIND_ICONS[preset.kind]} />
            <Column fill>
              <Text variant="cardTitle">{preset.name}</Text>
              <Text variant="secondary">
                {t('presets.list.summary', { kind, count: countChains(usages) })}
              </Text>
            </Column>
          </Row>
          <Row gap="tiny" align="baseline">
            <Text variant="cardCounter">{formatDistanceValue(preset.intervalM, unit)}</Text>
            <Text variant="secondary">{t(`common.unit.${unit}`)}</Text>
          </Row>
        </Row>
        {usages.length > 0 && (
          <>
            <FadingDivider />
            <PresetUsageList usages={usages} />
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, maxWidth: '100%' },
});
