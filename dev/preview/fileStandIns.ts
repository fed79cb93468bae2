import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, FileStore, PickedFile } from '@/lib/services/deviceServices';

const FILE_CACHE_NAME = 'preview-files';
const DATA_URL_PREFIX = /^data:.*;base64,/;

export const filePicker: FilePicker = {
  async pickFile(): Promise<PickedFile | null> {
    const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
    if (!asset) return null;
    return {
      fileName: asset.name,
      sizeBytes: asset.size ?? 0,
      readBase64: async () => (asset.base64 ?? '').replace(DATA_URL_PREFIX, ''),
    };
  },
};

/** Uses Cache Storage, because a few photos would fill localStorage. */
export const fileStore: FileStore = {
  async writeBase64(fileName, base64): Promise<void> {
    const cache = await caches.open(FILE_CACHE_NAME);
    await cache.put(`/${fileName}`, new Response(base64));
  },

  async readBase64(fileName): Promise<string | null> {
    const response = await caches.match(`/${fileName}`, { cacheName: FILE_CACHE_NAME });
    return response ? response.text() : null;
  },

  async deleteFile(fileName): Promise<void> {
    const cache = await caches.open(FILE_CACHE_NAME);
    await cache.delete(`/${fileName}`);
  },
};
