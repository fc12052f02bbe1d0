import { useTranslation } from 'react-i18next';

import type { DistanceUnit } from '@/api/types';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useUnit } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

const UNITS: DistanceUnit[] = ['km', 'mi'];

export function UnitSection() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const currentUnit = useUnit();

  function selectUnit(unit: DistanceUnit) {
    if (unit === currentUnit) return;
    engine.enqueueWrites([{ type: 'set_unit', unit }]).catch(showErrorToast);
  }

  return (
    <>
      <SectionHeader title={t('settings.unit.title')} />
      <SegmentedControl
        accessibilityLabel={t('settings.unit.label')}
        options={UNITS.map((value) => ({ value, label: t(`settings.unit.${value}`) }))}
        selection={currentUnit}
        onSelect={selectUnit}
      />
    </>
  );
}
