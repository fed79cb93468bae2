import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '@/lib/services/deviceServices';

const IMAGE_FILE_NAME = 'fresh-sheet.png';

export const sharingService: SharingService = {
  // expo-sharing accepts only files.
  async shareText(message): Promise<void> {
    await Share.share({ message });
  },

  async shareTextFile({ fileName, mimeType, text }): Promise<void> {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareViewImage(view): Promise<void> {
    const file = new File(Paths.cache, IMAGE_FILE_NAME);
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },
};
