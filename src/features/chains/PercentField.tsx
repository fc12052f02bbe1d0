import { useController, type FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import { Column } from '@/components/Layout';
import { SegmentedControl, type Option } from '@/components/SegmentedControl';

interface PercentFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  suggestionsLabel: string;
  /** Chips that fill the field with their value. */
  suggestions: Option<string>[];
}

/** A typed percentage. Validate it with `createPercentSchema`. */
export function PercentField<Values extends FieldValues, Output>({
  suggestionsLabel,
  suggestions,
  ...props
}: PercentFieldProps<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <Column gap="small">
      <FormTextField inputMode="decimal" trailing="%" {...props} />
      <SegmentedControl<string>
        variant="chips"
        accessibilityLabel={suggestionsLabel}
        options={suggestions}
        selection={field.value}
        onSelect={field.onChange}
      />
    </Column>
  );
}
