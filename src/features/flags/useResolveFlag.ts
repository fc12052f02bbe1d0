import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/features/common/showErrorToast';
import { useDoubleTapGuard } from '@/features/common/useDoubleTapGuard';
import { useLogWrites } from '@/features/common/useLogEvents';

/** Returns a function that resolves a flag in one step, with Undo. */
export function useResolveFlag(bikeId: string): (flagId: string) => void {
  const { t } = useTranslation();
  const logWrites = useLogWrites(bikeId);

  function resolveFlag(flagId: string) {
    logWrites([{ type: 'resolve_flag', bikeId, flagId }], t('flags.resolved')).catch(
      showErrorToast,
    );
  }

  return useDoubleTapGuard(resolveFlag);
}
