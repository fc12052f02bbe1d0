import type { SharingService } from '@/services/sharing';

/** Stands in for the share sheet: text goes to the clipboard, and a file is downloaded. */
export const browserSharing: SharingService = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ name, mimeType, content, encoding }) {
    const href =
      encoding === 'base64'
        ? `data:${mimeType};base64,${content}`
        : URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  deleteSharedFiles() {},
};
