import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Bike } from '@/api/types';
import { FormTextField } from '@/components/FormTextField';
import { FormSheet } from '@/features/common/FormSheet';

import { useRenameBike } from './bikeMutations';
import { createBikeNameSchema } from './bikeSchemas';

export function RenameBikeSheet({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const renameMutation = useRenameBike(bike.id);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createBikeNameSchema() })),
    defaultValues: { name: bike.name },
  });
  return (
    <FormSheet
      requiresConnection
      title={t('bikes.rename.title')}
      form={form}
      submitLabel={t('bikes.rename.save')}
      onSubmit={renameMutation.mutateAsync}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('bikes.name.label')}
        hint={bike.members.length > 1 ? t('bikes.rename.sharedHint') : undefined}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
