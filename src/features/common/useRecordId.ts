import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/**
 * Returns `existingId`, or else a UUID that is created once per mount, so that a retry after a lost
 * response does not create a second record.
 */
export function useRecordId(existingId?: string): string {
  const { crypto } = useServices();
  const [id] = useState(() => existingId ?? crypto.createUuid());
  return id;
}
