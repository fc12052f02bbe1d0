import { useTranslation } from 'react-i18next';

import type { Bike, Chain } from '@/api/types';
import { showErrorToast, useLogEvents } from '@/features/common/useLogEvents';

/** Returns a function that fits a chain now, in one step, with Undo. */
export function useFitChain(bike: Bike): (chain: Chain) => void {
  const { t } = useTranslation();
  const logEvents = useLogEvents(bike.id);
  return function fitChain(chain) {
    const confirmation = t('chains.event.fit.saved', { chain: chain.label });
    logEvents([{ kind: 'fit', chainId: chain.id }], confirmation).catch(showErrorToast);
  };
}
