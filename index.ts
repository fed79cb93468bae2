import Constants from 'expo-constants';
import { z } from 'zod';
import { createPhoneFirebaseClient } from '@/lib/api/phoneFirebaseClient';
import { deviceAdapters } from '@/lib/device/deviceAdapters';
import { createMapboxView } from '@/lib/device/mapbox/createMapboxView';
import { createNativePushGateway } from '@/lib/device/nativePushGateway';
import { registerApp } from '@/registerApp';

/** The `extra` section that app.config.ts writes at build time. */
const buildSettingsSchema = z.object({
  firebaseOptions: z.object({ apiKey: z.string(), appId: z.string(), projectId: z.string() }),
  functionsBaseUrl: z.string(),
  mapboxAccessToken: z.string(),
});

const settings = buildSettingsSchema.parse(Constants.expoConfig?.extra);

registerApp({
  ...deviceAdapters,
  firebase: createPhoneFirebaseClient(settings.firebaseOptions),
  functionsBaseUrl: settings.functionsBaseUrl,
  MapView: createMapboxView(settings.mapboxAccessToken),
  push: createNativePushGateway(),
});
