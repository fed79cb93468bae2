import { OPTIONAL_PARAMETERS, REQUIRED_PARAMETERS, readStoreUrls } from '../parameters';

afterEach(() => {
  jest.restoreAllMocks();
});

it('declares only the parameters that a functions/.env of version 1.0.0 holds', () => {
  const parameters = Object.values({ ...REQUIRED_PARAMETERS, ...OPTIONAL_PARAMETERS });

  expect(parameters.map(({ name }) => name).sort()).toEqual([
    'APNS_BUNDLE_ID',
    'APNS_KEY_ID',
    'APNS_TEAM_ID',
    'FUNCTIONS_BASE_URL',
    'GEOCODER_URL',
    'MAIL_FROM',
    'SMTP_HOST',
    'SMTP_PORT',
    'SMTP_USER',
    'SUPPORT_EMAIL',
    'WEB_API_KEY',
  ]);
});

it('reads a store address that is not set as an empty string', () => {
  jest.replaceProperty(process, 'env', { APP_STORE_URL: 'https://app-store.example/fresh-sheet' });

  expect(readStoreUrls()).toEqual({
    appStoreUrl: 'https://app-store.example/fresh-sheet',
    googlePlayUrl: '',
  });
});
