import { useTranslation } from 'react-i18next';

import type { ChainKind } from '@/api/types';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CHAIN_KINDS } from '@/domain/chainKinds';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';

interface ChainKindFieldProps {
  label: string;
  value: ChainKind | null;
  hint?: string;
  /** Not called when the selected kind is pressed again. */
  onChange: (kind: ChainKind) => void;
}

export function ChainKindField({ label, value, hint, onChange }: ChainKindFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        accessibilityLabel={label}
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
