import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import type { ServerConfig } from './core/serverContext';

/** Set in functions/.env. The build stops when one is empty. */
export const REQUIRED_PARAMETERS = {
  functionsBaseUrl: defineString('FUNCTIONS_BASE_URL'),
  supportEmail: defineString('SUPPORT_EMAIL'),
  webApiKey: defineString('WEB_API_KEY'),
  smtpHost: defineString('SMTP_HOST'),
  smtpUser: defineString('SMTP_USER'),
  mailFrom: defineString('MAIL_FROM'),
  apnsKeyId: defineString('APNS_KEY_ID'),
  apnsTeamId: defineString('APNS_TEAM_ID'),
};

export const OPTIONAL_PARAMETERS = {
  smtpPort: defineInt('SMTP_PORT', { default: 587 }),
  geocoderUrl: defineString('GEOCODER_URL', { default: '' }),
  apnsBundleId: defineString('APNS_BUNDLE_ID', { default: 'app.freshsheet.mobile' }),
};

/** Stored in Secret Manager. `firebase deploy` asks for any that does not exist. */
export const SECRETS = {
  hashSecret: defineSecret('HASH_SECRET'),
  smtpPassword: defineSecret('SMTP_PASSWORD'),
  apnsKey: defineSecret('APNS_KEY'),
};

/**
 * These are plain variables of functions/.env. For a declared parameter that the file lacks,
 * `firebase deploy` prompts even when it has a default, and fails without a terminal.
 */
export function readStoreUrls(): Pick<ServerConfig, 'appStoreUrl' | 'googlePlayUrl'> {
  return {
    appStoreUrl: process.env.APP_STORE_URL ?? '',
    googlePlayUrl: process.env.GOOGLE_PLAY_URL ?? '',
  };
}

/** `value()` returns an empty string for an unset parameter, which must never serve as a key. */
export function readParameter(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (!value)
    throw new Error(`Parameter ${parameter.name} is required. See functions/.env.example.`);
  return value;
}
