import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from './file-service';

export const deviceFileService: FileService = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBase64: () => file.base64() };
  },

  async shareCsvFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
