import { captureRef } from 'react-native-view-shot';
import type {
  CalendarResult,
  CalendarService,
  LinkService,
  SharingService,
} from '@/lib/services/deviceServices';
import { dialogs } from './SystemDialog';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

export const sharingService: SharingService = {
  async shareText(message): Promise<void> {
    dialogs.showAlert('Share', message);
  },

  async shareTextFile({ fileName, mimeType, text }): Promise<void> {
    downloadFile(fileName, `data:${mimeType},${encodeURIComponent(text)}`);
  },

  async shareViewImage(view): Promise<void> {
    downloadFile('fresh-sheet.png', await captureRef(view, { format: 'png', result: 'data-uri' }));
  },
};

export const calendarService: CalendarService = {
  async addEvent({ title, startsAt, endsAt, timeZone, location }): Promise<CalendarResult> {
    const timeRange = new Intl.DateTimeFormat('en-US', {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    }).formatRange(startsAt, endsAt);
    const message = [title, timeRange, location].join('\n');
    const isSaved = await dialogs.confirm({ title: 'New event', message, confirmLabel: 'Add' });
    return isSaved ? 'saved' : 'closed';
  },
};

export const linkService: LinkService = {
  async openUrl(url): Promise<void> {
    if (url.startsWith('http')) window.open(url, '_blank', 'noopener');
    else dialogs.showAlert('A phone opens this in another app', url);
  },

  async openSettings(): Promise<void> {
    dialogs.showAlert('A phone opens Settings', 'Here, use the switches beside the phone frame.');
  },
};
