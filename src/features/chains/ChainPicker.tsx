import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Bike, Chain } from '@/api/types';
import { CheckboxRow } from '@/components/CheckboxRow';
import { Field, type FieldProps } from '@/components/Field';
import { ListCard } from '@/components/List';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectButton } from '@/components/SelectButton';
import { findChainPreset, getChainStatus } from '@/domain/chainStatus';
import { joinDetails } from '@/domain/joinDetails';
import { t } from '@/i18n';
import { useUnit } from '@/sync/queries';
import { colors, radii, spacing } from '@/theme';

import { ChainStatusTag } from './ChainStatusTag';
import { describeCounter } from './describeChain';

const MAX_SEGMENT_COUNT = 3;
/** What the labels of all segments can hold on a 320 pt screen at the default font scale. */
const MAX_SEGMENT_CHARACTERS = 27;

interface ChainOptionsProps {
  bike: Bike;
  chains: Chain[];
  selectedChains: Chain[];
  isMultiple?: boolean;
  onSelect: (chain: Chain) => void;
}

/** Segments while the chains fit in one row, and otherwise a list that expands. */
export function ChainPicker({
  hint,
  error,
  ...props
}: ChainOptionsProps & Pick<FieldProps, 'hint' | 'error'>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const characterCount = props.chains.reduce((sum, chain) => sum + chain.label.length, 0);
  const fitsInRow =
    props.chains.length <= MAX_SEGMENT_COUNT &&
    characterCount * fontScale <= MAX_SEGMENT_CHARACTERS;
  return (
    <Field label={t('chains.chain')} hint={hint} error={error}>
      {fitsInRow ? <ChainSegments {...props} /> : <ChainList {...props} />}
    </Field>
  );
}

function ChainSegments({ chains, selectedChains, isMultiple, onSelect }: ChainOptionsProps) {
  const { t } = useTranslation();
  const selectedIds = selectedChains.map(({ id }) => id);

  function selectChain(chainId: string) {
    const chain = chains.find(({ id }) => id === chainId);
    if (chain) onSelect(chain);
  }

  return (
    <SegmentedControl
      isProportional
      accessibilityLabel={t('chains.chain')}
      options={chains.map((chain) => ({
        value: chain.id,
        label: formatOptionLabel(chain),
        icon: isMultiple && selectedIds.includes(chain.id) ? 'check' : undefined,
      }))}
      selection={isMultiple ? selectedIds : (selectedIds[0] ?? null)}
      onSelect={selectChain}
    />
  );
}

function ChainList({ bike, chains, selectedChains, isMultiple, onSelect }: ChainOptionsProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasBothKinds = new Set(chains.map(({ kind }) => kind)).size > 1;

  function selectChain(chain: Chain) {
    onSelect(chain);
    if (!isMultiple) setIsExpanded(false);
  }

  return (
    <>
      <SelectButton
        label={t('chains.chain')}
        value={describeSelection(selectedChains)}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isPlaceholder={selectedChains.length === 0}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ListCard
          role={isMultiple ? 'group' : 'radiogroup'}
          aria-label={t('chains.chain')}
          style={styles.list}
        >
          {chains.map((chain) => {
            const preset = findChainPreset(bike, chain);
            return (
              <View key={chain.id} style={styles.option}>
                <CheckboxRow
                  role={isMultiple ? 'checkbox' : 'radio'}
                  label={formatOptionLabel(chain)}
                  description={joinDetails(
                    hasBothKinds && t(`chains.kind.${chain.kind}`),
                    describeCounter(chain, preset, unit),
                  )}
                  trailing={<ChainStatusTag chain={chain} status={getChainStatus(chain, preset)} />}
                  isChecked={selectedChains.some(({ id }) => id === chain.id)}
                  onChange={() => selectChain(chain)}
                />
              </View>
            );
          })}
        </ListCard>
      )}
    </>
  );
}

function formatOptionLabel({ label, state }: Chain): string {
  return state === 'fitted' ? t('chains.picker.fitted', { chain: label }) : label;
}

function describeSelection(chains: Chain[]): string {
  if (chains.length > 1) return t('chains.picker.selected', { count: chains.length });
  return chains[0] ? formatOptionLabel(chains[0]) : t('chains.picker.placeholder');
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
    backgroundColor: colors.insetBackground,
  },
  option: { paddingVertical: spacing.tiny },
});
