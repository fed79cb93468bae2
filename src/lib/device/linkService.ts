import * as Linking from 'expo-linking';
import type { LinkService } from '@/lib/services/deviceServices';

export const linkService: LinkService = {
  async openUrl(url): Promise<void> {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
