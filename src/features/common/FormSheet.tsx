import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { describeError } from '@/api/errors';
import { ActionPair } from '@/components/ActionPair';
import { ErrorBanner } from '@/components/Banner';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Sheet, type SheetHandle, type SheetProps } from '@/components/Sheet';
import { useIsOnline } from '@/sync/queries';

import { ConnectionRequiredBanner } from './ConnectionBanner';

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** The sheet closes when this resolves. If it rejects, the sheet shows why and keeps its input. */
  onSubmit: (values: Output) => Promise<unknown>;
  requiresConnection?: boolean;
  isSubmitDisabled?: boolean;
  isCritical?: boolean;
  /** A field that follows long content. It stays with the buttons, above the keyboard. */
  footerField?: ReactNode;
}

/** A sheet with Cancel and Save, which asks before it discards edits. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  requiresConnection,
  isSubmitDisabled,
  isCritical,
  footerField,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const sheetRef = useRef<SheetHandle>(null);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBlocked = !useIsOnline() && requiresConnection;

  function closeSheet() {
    setIsConfirmingDiscard(false);
    sheetRef.current?.close();
  }

  async function saveValues(values: Output) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setErrorMessage(null);
    try {
      await onSubmit(values);
      closeSheet();
    } catch (error) {
      isSavingRef.current = false;
      setErrorMessage(describeError(error));
    }
  }

  const askToDiscard = isDirty ? () => setIsConfirmingDiscard(true) : undefined;
  const footer = (
    <>
      {footerField}
      {isBlocked && <ConnectionRequiredBanner />}
      {!isBlocked && errorMessage && <ErrorBanner message={errorMessage} />}
      <ActionPair
        onCancel={askToDiscard ?? closeSheet}
        confirm={{
          label: submitLabel,
          variant: isCritical ? 'filledCritical' : 'filled',
          isDisabled: isSubmitDisabled || isBlocked,
          isLoading: isSubmitting,
          onPress: () => form.handleSubmit(saveValues)(),
        }}
      />
    </>
  );

  return (
    <>
      <Sheet ref={sheetRef} footer={footer} onDismissAttempt={askToDiscard} {...sheetProps} />
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={closeSheet} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
