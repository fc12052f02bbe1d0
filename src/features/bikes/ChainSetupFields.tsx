import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ChainKind } from '@/api/types';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { ChainKindField } from '@/features/chains/ChainKindField';
import { PresetField } from '@/features/presets/PresetField';
import { useServices } from '@/services/ServicesContext';
import { useUnit } from '@/sync/queries';

import type { ChainSetup } from './bikeSchemas';

const MIN_PRESET_WIDTH = 180;
const MIN_DISTANCE_WIDTH = 104;

interface ChainSetupFieldsProps {
  /** Null until a kind is chosen. */
  value: ChainSetup | null;
  onChange: (value: ChainSetup) => void;
  distanceError?: string;
  distanceInputRef: TextFieldProps['inputRef'];
}

/** The kind, preset and counter of a new bike's first chain. */
export function ChainSetupFields({
  value,
  onChange,
  distanceError,
  distanceInputRef,
}: ChainSetupFieldsProps) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { fontScale } = useWindowDimensions();
  const unit = useUnit();
  // An error message needs the card's whole width.
  const distanceWidth = distanceError ? '100%' : MIN_DISTANCE_WIDTH * fontScale;

  function selectKind(kind: ChainKind) {
    const keptValues = value ?? { id: crypto.createUuid(), distanceSinceApplyM: '' };
    onChange({ ...keptValues, kind, presetId: null });
  }

  return (
    <>
      <ChainKindField
        label={t('bikes.chainSetup.kind')}
        value={value?.kind ?? null}
        onChange={selectKind}
      />
      {value && (
        <Row wrap gap="medium" align="flex-start">
          <Column style={[styles.preset, { flexBasis: MIN_PRESET_WIDTH * fontScale }]}>
            <PresetField
              label={t(`bikes.chainSetup.${value.kind}.preset`)}
              kind={value.kind}
              value={value.presetId}
              onChange={(presetId) => onChange({ ...value, presetId })}
            />
          </Column>
          <Column style={[styles.distance, { flexBasis: distanceWidth }]}>
            <TextField
              label={t(`bikes.chainSetup.${value.kind}.distance`)}
              inputMode="decimal"
              placeholder="0"
              trailing={t(`common.unit.${unit}`)}
              inputRef={distanceInputRef}
              error={distanceError}
              value={value.distanceSinceApplyM}
              onChangeText={(distanceSinceApplyM) => onChange({ ...value, distanceSinceApplyM })}
            />
          </Column>
        </Row>
      )}
      {value?.presetId === null && (
        <Text variant="caption">{t(`bikes.chainSetup.${value.kind}.presetHint`)}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 4, flexShrink: 1 },
  distance: { flexGrow: 1, flexShrink: 1 },
});
