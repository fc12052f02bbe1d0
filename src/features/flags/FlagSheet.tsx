import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { Bike } from '@/api/types';
import { CharacterCount } from '@/components/CharacterCount';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { createTextSchema } from '@/domain/fieldSchemas';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogWrites } from '@/features/common/useLogEvents';

export function FlagSheet({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const logWrites = useLogWrites(bike.id);
  const schema = z.object({
    text: createTextSchema(MAX_SHORT_TEXT_LENGTH, t('flags.sheet.required')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: '' } });
  const typedText = useWatch({ control: form.control, name: 'text' });
  const isShared = bike.members.length > 1;

  function raiseFlag({ text }: z.output<typeof schema>) {
    return logWrites([{ type: 'raise_flag', bikeId: bike.id, text }], t('flags.raised'));
  }

  return (
    <FormSheet
      title={t('flags.sheet.title')}
      subtitle={bikeName}
      form={form}
      submitLabel={t('flags.sheet.save')}
      onSubmit={raiseFlag}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('flags.sheet.field')}
        placeholder={t('flags.sheet.placeholder')}
        style={styles.input}
      />
      <Row align="flex-start" justify="space-between">
        <Text variant="secondary">
          {t(isShared ? 'flags.sheet.sharedHint' : 'flags.sheet.privateHint')}
        </Text>
        <CharacterCount text={typedText.trim()} maxLength={MAX_SHORT_TEXT_LENGTH} />
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the field, so the caret stays above the keyboard.
  input: { maxHeight: 150 },
});
