import type { FileService, PickedFile } from '@chairday/frontend/src/services/file-service';
import { getDocumentAsync } from 'expo-document-picker';

/** The browser preview has no share sheet or file system, so it downloads files and reads them from memory. */
export class BrowserFileService implements FileService {
  async pickFile(): Promise<PickedFile | null> {
    const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
    if (asset === undefined) return null;
    const dataUrl = asset.base64 ?? asset.uri;
    return {
      name: asset.name,
      byteCount: asset.size ?? 0,
      readBase64: () => Promise.resolve(dataUrl.slice(dataUrl.indexOf(',') + 1)),
    };
  }

  shareCsvFile(fileName: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  }
}
