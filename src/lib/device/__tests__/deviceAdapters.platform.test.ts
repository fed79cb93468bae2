import NetInfo from '@react-native-community/netinfo';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import * as Location from 'expo-location';
import { Alert, Platform } from 'react-native';
import type { CalendarEvent } from '@/lib/services/deviceServices';
import { emitAppState } from '../../../../tests/support/nativeEvents';
import { calendarService } from '../calendarService';
import { dialogService } from '../dialogService';
import { buildDirectionsUrl } from '../directionsUrl';
import { locationService } from '../locationService';
import { networkMonitor } from '../networkMonitor';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-location');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('buildDirectionsUrl', () => {
  it("targets the platform's maps app", () => {
    expect(buildDirectionsUrl({ lat: 43.65, lng: -79.38 })).toBe(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=43.65,-79.38',
        android: 'https://www.google.com/maps/dir/?api=1&destination=43.65,-79.38',
      }),
    );
  });
});

describe('calendarService', () => {
  const event: CalendarEvent = {
    title: 'Public skate',
    startsAt: Date.parse('2027-01-09T19:00Z'),
    endsAt: Date.parse('2027-01-09T20:30Z'),
    timeZone: 'America/Toronto',
    location: 'Cedar Park Rink',
    notes: '',
  };

  function setSystemVersion(version: string): void {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  }

  it('opens the event form without a permission request on a current system', async () => {
    setSystemVersion('17.0');

    await calendarService.addEvent(event);

    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Public skate',
      startDate: new Date('2027-01-09T19:00Z'),
      endDate: new Date('2027-01-09T20:30Z'),
      timeZone: 'America/Toronto',
      location: 'Cedar Park Rink',
      notes: '',
    });
  });

  it('needs the permission only on iOS before version 17', async () => {
    setSystemVersion('16.7');

    const result = await calendarService.addEvent(event);

    expect(result).toBe(Platform.select({ ios: 'denied', android: 'saved' }));
  });
});

describe('dialogService', () => {
  function openConfirmation() {
    const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();
    const answer = dialogService.confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete' });
    const [, , buttons, options] = showAlert.mock.lastCall ?? [];
    return { answer, buttons, options };
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves the %s button to %s', async (label, expectedAnswer) => {
    const { answer, buttons } = openConfirmation();

    buttons?.find(({ text }) => text === label)?.onPress?.();

    expect(await answer).toBe(expectedAnswer);
  });

  it('resolves a dismissal to false', async () => {
    const { answer, options } = openConfirmation();

    options?.onDismiss?.();

    expect(await answer).toBe(false);
  });
});

describe('networkMonitor', () => {
  it('reads the connection again when the app returns to the foreground', () => {
    const unsubscribe = networkMonitor.subscribe(jest.fn());

    emitAppState('active');
    unsubscribe();

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('locationService', () => {
  afterEach(() => jest.useRealTimers());

  it('reports a denial as undetermined while the system would prompt again', async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
      status: Location.PermissionStatus.DENIED,
      granted: false,
      canAskAgain: true,
      expires: 'never',
    });

    expect(await locationService.getPermissionState()).toBe('undetermined');
  });

  it('does not request a permission that is already granted', async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
      status: Location.PermissionStatus.GRANTED,
      granted: true,
      canAskAgain: true,
      expires: 'never',
    });

    expect(await locationService.requestPermission()).toBe('granted');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resolves to null when no position fix arrives in 8 seconds', async () => {
    jest.useFakeTimers();
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

    const position = locationService.getPosition();
    await jest.advanceTimersByTimeAsync(8000);

    expect(await position).toBeNull();
  });
});
