import type { AttachmentFile } from '../attachment-file';
import { type FileVariant, loadFileUri } from '../downloads.service';
import { type Download, useDownload } from './use-download.hook';

export function useFileUri(file: AttachmentFile, variant: FileVariant): Download {
  return useDownload(`${variant}/${file.storageKey}`, (options) => loadFileUri(file, variant, options));
}
