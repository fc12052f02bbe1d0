import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { NameText } from '@/components/NameText';
import { Text } from '@/components/Text';
import type { DisplayName } from '@/domain/displayNames';
import { createOptionalTextSchema } from '@/domain/fieldSchemas';
import { MAX_NICKNAME_LENGTH } from '@/domain/limits';
import { FormSheet } from '@/features/common/FormSheet';

import { useSaveNickname, type NicknameTarget } from './sharingMutations';

interface NicknameSheetProps {
  target: NicknameTarget;
  name: DisplayName;
  onClose: () => void;
}

/** Sets or removes the private nickname of a bike or a person. */
export function NicknameSheet({ target, name, onClose }: NicknameSheetProps) {
  const { t } = useTranslation();
  const saveMutation = useSaveNickname(target);
  const form = useForm({
    resolver: zodResolver(z.object({ text: createOptionalTextSchema(MAX_NICKNAME_LENGTH) })),
    defaultValues: { text: name.nickname ?? '' },
    mode: 'onChange',
  });
  const nickname = useWatch({ control: form.control, name: 'text' }).trim() || null;
  const isRemoving = nickname === null && name.nickname !== null;

  return (
    <FormSheet
      requiresConnection
      title={t('sharing.nickname.title')}
      subtitle={t('sharing.nickname.privacy')}
      form={form}
      submitLabel={t(isRemoving ? 'sharing.nickname.remove' : 'sharing.nickname.save')}
      onSubmit={({ text }) => saveMutation.mutateAsync(text)}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label={t('sharing.nickname.field')}
        trailing={
          nickname !== null && (
            <IconButton
              icon="close-circle-outline"
              accessibilityLabel={t('sharing.nickname.clear')}
              onPress={() => form.setValue('text', '', { shouldDirty: true, shouldValidate: true })}
            />
          )
        }
      />
      <Row gap="medium">
        <IconTile icon="tag-outline" />
        <Column fill>
          <Text variant="caption">{t('sharing.nickname.preview')}</Text>
          <NameText name={{ realName: name.realName, nickname }} />
        </Column>
      </Row>
    </FormSheet>
  );
}
