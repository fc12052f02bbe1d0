import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DateTimeField } from '@/components/DateTimeField';
import { joinDetails } from '@/domain/joinDetails';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogEvents } from '@/features/common/useLogEvents';

import { EVENT_ICONS } from './eventIcons';
import type { ChainSheetProps, SimpleEventKind } from './props';

/** Explains an event's effect and asks when it happened. */
export function ChainEventSheet({
  bike,
  chain,
  kind,
  onClose,
}: ChainSheetProps & { kind: SimpleEventKind }) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const logEvents = useLogEvents(bike.id);
  const form = useForm<{ at: Date | null }>({ defaultValues: { at: null } });
  const { field: atField } = useController({ control: form.control, name: 'at' });
  const isRetiringFittedChain = kind === 'retire' && chain.state === 'fitted';

  function saveEvent({ at }: { at: Date | null }) {
    const confirmation = t(`chains.event.${kind}.saved`, { chain: chain.label });
    return logEvents([{ kind, chainId: chain.id, at: at?.toISOString() }], confirmation);
  }

  return (
    <FormSheet
      title={t(`chains.event.${kind}.title`)}
      subtitle={joinDetails(chain.label, bikeName)}
      form={form}
      submitLabel={t(`chains.event.${kind}.save`)}
      isSubmitDisabled={kind === 'fit' && atField.value === null}
      onSubmit={saveEvent}
      onClose={onClose}
    >
      <DateTimeField
        label={t('common.date.when')}
        value={atField.value}
        onChange={atField.onChange}
      />
      <Banner
        tone="brand"
        icon={EVENT_ICONS[kind]}
        message={t(`chains.event.${kind}.effect`)}
        detail={isRetiringFittedChain ? t('chains.event.leavesNoneFitted') : undefined}
      />
    </FormSheet>
  );
}
