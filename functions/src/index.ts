import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { setGlobalOptions } from 'firebase-functions/options';
import { projectID } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createNominatimGeocoder } from './geocoding/nominatimGeocoder';
import { createSmtpMailer } from './mail/smtpMailer';
import {
  OPTIONAL_PARAMETERS,
  REQUIRED_PARAMETERS,
  readParameter,
  readStoreUrls,
  SECRETS,
} from './parameters';
import { createApnsSender } from './push/apnsSender';
import { createFcmSender } from './push/fcmSender';

// The gazetteer and photo encoding do not fit the default 256 MiB. `maxInstances` bounds the bill.
setGlobalOptions({ memory: '512MiB', maxInstances: 10, secrets: Object.values(SECRETS) });

const app = initializeApp();
const clock = { now: (): number => Date.now() };

const pushSendersByPlatform = {
  android: createFcmSender(getMessaging(app), clock),
  ios: createApnsSender(() => ({
    bundleId: readParameter(OPTIONAL_PARAMETERS.apnsBundleId),
    providerOptions: {
      token: {
        key: readParameter(SECRETS.apnsKey),
        keyId: readParameter(REQUIRED_PARAMETERS.apnsKeyId),
        teamId: readParameter(REQUIRED_PARAMETERS.apnsTeamId),
      },
    },
  })),
};

// The function names are computed, which ES module exports cannot express.
module.exports = createFunctions({
  db: getFirestore(app),
  auth: getAuth(app),
  mailer: createSmtpMailer(() => ({
    host: readParameter(REQUIRED_PARAMETERS.smtpHost),
    port: OPTIONAL_PARAMETERS.smtpPort.value(),
    from: readParameter(REQUIRED_PARAMETERS.mailFrom),
    credentials: {
      user: readParameter(REQUIRED_PARAMETERS.smtpUser),
      pass: readParameter(SECRETS.smtpPassword),
    },
  })),
  geocoder: createNominatimGeocoder(() => ({
    baseUrl: OPTIONAL_PARAMETERS.geocoderUrl.value(),
    contactEmail: readParameter(REQUIRED_PARAMETERS.supportEmail),
  })),
  pushSender: {
    send: (device, message) => pushSendersByPlatform[device.platform].send(device, message),
  },
  clock,
  getConfig: () => ({
    hashSecret: readParameter(SECRETS.hashSecret),
    functionsBaseUrl: readParameter(REQUIRED_PARAMETERS.functionsBaseUrl).replace(/\/$/, ''),
    supportEmail: readParameter(REQUIRED_PARAMETERS.supportEmail),
    ...readStoreUrls(),
    webApiKey: readParameter(REQUIRED_PARAMETERS.webApiKey),
    projectId: projectID.value(),
  }),
});
