// The package's main entry exports createEventInCalendarAsync too, but that one throws.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarResult, CalendarService } from '@/lib/services/deviceServices';

/** From this version, iOS shows its event form without calendar permission, as Android does. */
const PERMISSIONLESS_MIN_IOS_VERSION = 17;

function isPermissionRequired(): boolean {
  if (Platform.OS !== 'ios') return false;
  return Number.parseInt(Platform.Version, 10) < PERMISSIONLESS_MIN_IOS_VERSION;
}

export const calendarService: CalendarService = {
  async addEvent({ startsAt, endsAt, ...details }): Promise<CalendarResult> {
    if (isPermissionRequired()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
    return action === 'saved' ? 'saved' : 'closed';
  },
};
