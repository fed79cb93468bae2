import { AccessibilityInfo, Platform } from 'react-native';
import { MapNoticeCard } from '@/components/map/MapNoticeCard';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { ErrorState } from '../ErrorState';
import { OfflineBanner } from '../OfflineBanner';
import { StepHeader } from '../StepHeader';

const ANNOUNCE_METHOD = Platform.select({
  ios: 'announceForAccessibilityWithOptions',
  android: 'announceForAccessibility',
});

const error = new Error('request failed');

it.each([
  [
    'MapNoticeCard',
    <MapNoticeCard key="notice" title="No rinks in view" message="The nearest is in Barrie." />,
    'No rinks in view\nThe nearest is in Barrie.',
  ],
  [
    'OfflineBanner',
    <OfflineBanner key="banner" subject="rinks" query={{ error, dataUpdatedAt: 1 }} />,
    'Not updated',
  ],
  ['ErrorState', <ErrorState key="error" error={error} onRetry={jest.fn()} />, "That didn't load"],
  ['StepHeader', <StepHeader key="step" icon="mail" title="Check your mail" />, 'Check your mail'],
])('%s is announced when it appears', async (_name, element, expectedMessage) => {
  const announce = jest.spyOn(AccessibilityInfo, ANNOUNCE_METHOD);

  await renderWithProviders(element);

  expect(announce.mock.calls.map(([message]) => message)).toEqual([expectedMessage]);
});
