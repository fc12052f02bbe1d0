import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatBikeName } from '@/domain/displayNames';
import { showErrorToast } from '@/features/common/showErrorToast';
import { listBikesWithNotesDraft } from '@/features/notes/notesDraft';
import { useBikes, useNicknames, usePendingWrites } from '@/sync/queries';
import { useSessionManager, useSyncEngine } from '@/sync/SessionContext';

import { SettingsRow } from './SettingsRow';

/** Asks first if signing out would discard unsent writes or notes drafts. */
export function SignOutRow() {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const { cache } = useSyncEngine();
  const bikes = useBikes();
  const nicknames = useNicknames();
  const writeCount = usePendingWrites().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const [draftBikes, setDraftBikes] = useState<Bike[]>([]);
  const unsentCount = writeCount + draftBikes.length;
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: () => manager.signOut(),
    onError: showErrorToast,
  });

  async function requestSignOut() {
    const bikesWithDraft = await listBikesWithNotesDraft(cache, bikes);
    setDraftBikes(bikesWithDraft);
    if (writeCount > 0 || bikesWithDraft.length > 0) setIsConfirming(true);
    else signOut();
  }

  return (
    <>
      <SettingsRow
        icon="logout"
        label={t('settings.signOut.action')}
        isLoading={isPending}
        onPress={() => requestSignOut().catch(showErrorToast)}
      />
      {isConfirming && (
        <ConfirmDialog
          isCritical={unsentCount > 0}
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message', { count: unsentCount })}
          confirmLabel={t('settings.signOut.confirm', { count: unsentCount })}
          cancelLabel={t('settings.signOut.cancel')}
          isLoading={isPending}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        >
          {draftBikes.length > 0 && (
            <Banner
              tone="due"
              icon="note-text-outline"
              message={t('settings.signOut.unsavedNotes')}
              detail={draftBikes.map((bike) => formatBikeName(bike, nicknames)).join('\n')}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
