import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import { useUnit } from '@/sync/queries';

/** A distance typed in the user's unit. Validate it with `createDistanceSchema`. */
export function DistanceField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const unit = useUnit();
  return <FormTextField inputMode="decimal" trailing={t(`common.unit.${unit}`)} {...props} />;
}
