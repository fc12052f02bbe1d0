import { useTranslation } from 'react-i18next';

import type { ChainKind } from '@/api/types';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CHAIN_KINDS } from '@/domain/chainKinds';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';

interface ChainKindFieldProps {
  value: ChainKind;
  hint?: string;
  /** Not called when the selected kind is pressed again. */
  onChange: (kind: ChainKind) => void;
}

export function ChainKindField({ value, hint, onChange }: ChainKindFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('chains.form.kind')} hint={hint}>
      <SegmentedControl
        accessibilityLabel={t('chains.form.kind')}
        options={CHAIN_KINDS.map((kind) => ({
          value: kind,
          label: t(`chains.kind.${kind}`),
          icon: CHAIN_KIND_ICONS[kind],
        }))}
        selection={value}
        onSelect={(kind) => kind !== value && onChange(kind)}
      />
    </Field>
  );
}
