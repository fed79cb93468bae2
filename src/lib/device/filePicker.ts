import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker, PickedFile } from '@/lib/services/deviceServices';

export const filePicker: FilePicker = {
  // No type filter: file providers disagree about the MIME types of .csv and .ics files.
  async pickFile(): Promise<PickedFile | null> {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
  },
};
