import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { Field } from '@/components/Field';
import { SelectButton } from '@/components/SelectButton';
import { formatBikeName } from '@/domain/displayNames';
import { formatDistance } from '@/domain/units';
import { useNicknames, useUnit } from '@/sync/queries';

interface ImportTargetFieldProps {
  linkableBikes: Bike[];
  /** The id of the bike to link; null creates a new one. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function ImportTargetField({ linkableBikes, value, onChange }: ImportTargetFieldProps) {
  const { t } = useTranslation();
  const nicknames = useNicknames();
  const unit = useUnit();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('strava.import.target');
  const target = linkableBikes.find((bike) => bike.id === value);

  function formatLinkOption(bike: Bike): string {
    return t('strava.import.linkTo', { name: formatBikeName(bike, nicknames) });
  }

  const actions: SheetAction[] = [
    { label: t('strava.import.newBike'), icon: 'plus', onPress: () => onChange(null) },
    ...linkableBikes.map((bike): SheetAction => ({
      label: formatLinkOption(bike),
      description: formatDistance(bike.odometerM, unit),
      icon: 'bicycle',
      onPress: () => onChange(bike.id),
    })),
  ];

  return (
    <Field label={label} hint={target && t('strava.link.effect')}>
      <SelectButton
        label={label}
        value={target ? formatLinkOption(target) : t('strava.import.newBike')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={label} actions={actions} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
