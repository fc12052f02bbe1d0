import { useTranslation } from 'react-i18next';

import type { Bike, Chain } from '@/api/types';
import { Banner } from '@/components/Banner';
import { CheckboxRow } from '@/components/CheckboxRow';
import { DateTimeField } from '@/components/DateTimeField';
import { createApplicationEvents } from '@/domain/chainApplications';
import { joinDetails } from '@/domain/joinDetails';
import { formatDistance } from '@/domain/units';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogEvents } from '@/features/common/useLogEvents';
import { PresetField } from '@/features/presets/PresetField';
import { useUnit } from '@/sync/queries';

import { ChainPicker } from './ChainPicker';
import { useLogForm } from './useLogForm';

interface LogSheetProps {
  bike: Bike;
  /** The chain that starts selected, and from which the form is prefilled. */
  chainId: string;
  /** More chains of the same kind that start selected. */
  additionalChainIds?: string[];
  onClose: () => void;
}

/** Logs a wax or an oil on one or more chains of that kind. */
export function LogSheet({ chainId, ...props }: LogSheetProps) {
  const chain = props.bike.chains.find(({ id }) => id === chainId);
  return chain && <LogFormSheet initialChain={chain} {...props} />;
}

function LogFormSheet({
  bike,
  initialChain,
  additionalChainIds = [],
  onClose,
}: Omit<LogSheetProps, 'chainId'> & { initialChain: Chain }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const bikeName = useBikeName(bike);
  const logEvents = useLogEvents(bike.id);
  const { form, kind, application, availableChains, editField, toggleChain } = useLogForm(
    bike,
    initialChain,
    additionalChainIds,
  );
  const { chains } = application;
  const hasSelection = chains.length > 0;
  const hasBothKinds = availableChains.some((chain) => chain.kind !== kind);

  function saveApplication() {
    const confirmation = t(`chains.log.saved.${kind}`, {
      count: chains.length,
      chain: (chains[0] ?? initialChain).label,
    });
    return logEvents(createApplicationEvents(application), confirmation);
  }

  function describeSplit() {
    if (!application.quickLinkSplit) return t('chains.log.splitUnticked');
    return chains.length === 1 && chains[0]
      ? t('chains.log.splitNumber', { number: chains[0].quickLinkSplits + 1 })
      : t('chains.log.splitEach');
  }

  return (
    <FormSheet
      title={t(`chains.log.title.${kind}`)}
      subtitle={joinDetails(bikeName, formatDistance(bike.odometerM, unit))}
      form={form}
      submitLabel={t(`chains.log.save.${kind}`)}
      isSubmitDisabled={!hasSelection}
      onSubmit={saveApplication}
      onClose={onClose}
    >
      {(availableChains.length > 1 || !hasSelection) && (
        <ChainPicker
          isMultiple
          bike={bike}
          chains={availableChains}
          selectedChains={chains}
          hint={hasBothKinds ? t('chains.log.mixedHint') : t(`chains.log.severalHint.${kind}`)}
          error={hasSelection ? undefined : t('chains.log.chainRequired')}
          onSelect={toggleChain}
        />
      )}
      <PresetField
        label={t(`chains.log.product.${kind}`)}
        bike={bike}
        kind={kind}
        value={application.presetId}
        onChange={(presetId) => editField('presetId', presetId)}
      />
      <DateTimeField
        label={t('common.date.when')}
        value={application.at}
        onChange={(at) => editField('at', at)}
      />
      <CheckboxRow
        label={t('chains.log.split')}
        description={describeSplit()}
        isChecked={application.quickLinkSplit}
        onChange={(isChecked) => editField('quickLinkSplit', isChecked)}
      />
      {kind === 'oil' && (
        <CheckboxRow
          label={t('chains.log.degreased')}
          description={t('chains.log.degreasedHint')}
          isChecked={application.isDegreased}
          onChange={(isChecked) => editField('isDegreased', isChecked)}
        />
      )}
      {/* After a backdated log the counter holds the later rides, which only the server knows. */}
      {application.at === null && <ResetPreview chains={chains} />}
    </FormSheet>
  );
}

function ResetPreview({ chains }: { chains: Chain[] }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const [chain] = chains;
  if (!chain) return null;

  const to = formatDistance(0, unit);
  if (chains.length > 1) {
    const message = t('chains.log.resetSeveral', { count: chains.length, to });
    const labels = chains.map(({ label }) => label);
    return <Banner tone="brand" icon="restore" message={message} detail={joinDetails(...labels)} />;
  }
  const from = formatDistance(chain.distanceSinceApplyM, unit);
  const key = from === to ? 'chains.log.unchanged' : 'chains.log.reset';
  return <Banner tone="brand" icon="restore" message={t(key, { chain: chain.label, from, to })} />;
}
