import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { useSyncEngine } from '@/sync/SessionContext';

import { createExportFileName } from './exportFileName';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

export interface ExportRequest {
  title: string;
  extension: keyof typeof MIME_TYPES;
  downloadContent: (api: ApiClient) => Promise<string>;
}

/** Downloads a file and opens the share sheet with it. A failure shows as a toast. */
export function useExport() {
  const { sharing } = useServices();
  const engine = useSyncEngine();
  return useMutation({
    async mutationFn({ title, extension, downloadContent }: ExportRequest) {
      // Queued writes belong in the file.
      await engine.requestSync();
      await sharing.shareFile({
        name: createExportFileName(title, extension, new Date()),
        mimeType: MIME_TYPES[extension],
        content: await downloadContent(engine.api),
        encoding: 'utf8',
      });
    },
    onError: showErrorToast,
  });
}
