import { useTranslation } from 'react-i18next';

import type { Chain } from '@/api/types';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useLogEvents } from '@/features/common/useLogEvents';

/** Returns a function that fits a chain now, in one step, with Undo. */
export function useFitChain(bikeId: string): (chain: Chain) => void {
  const { t } = useTranslation();
  const logEvents = useLogEvents(bikeId);
  return function fitChain(chain) {
    const confirmation = t('chains.event.fit.saved', { chain: chain.label });
    logEvents([{ kind: 'fit', chainId: chain.id }], confirmation).catch(showErrorToast);
  };
}
