import { File, Paths } from 'expo-file-system';
import type { FileStore } from '@/lib/services/deviceServices';

// Callers keep only the file name, because the document directory moves when iOS updates the app.
export const fileStore: FileStore = {
  async writeBase64(fileName, base64): Promise<void> {
    new File(Paths.document, fileName).write(base64, { encoding: 'base64' });
  },

  async readBase64(fileName): Promise<string | null> {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.base64() : null;
  },

  async deleteFile(fileName): Promise<void> {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
