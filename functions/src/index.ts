import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { projectID } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createNominatimGeocoder } from './geocoding/nominatimGeocoder';
import { createSmtpMailer } from './mail/smtpMailer';
import { OPTIONAL_PARAMETERS, REQUIRED_PARAMETERS, readParameter, SECRETS } from './parameters';

// The gazetteer and photo encoding do not fit the default 256 MiB. `maxInstances` bounds the bill.
setGlobalOptions({ memory: '512MiB', maxInstances: 10, secrets: Object.values(SECRETS) });

const app = initializeApp();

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
  clock: { now: () => Date.now() },
  getConfig: () => ({
    hashSecret: readParameter(SECRETS.hashSecret),
    functionsBaseUrl: readParameter(REQUIRED_PARAMETERS.functionsBaseUrl).replace(/\/$/, ''),
    supportEmail: readParameter(REQUIRED_PARAMETERS.supportEmail),
    webApiKey: readParameter(REQUIRED_PARAMETERS.webApiKey),
    projectId: projectID.value(),
  }),
});
