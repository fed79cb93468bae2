import type { ConfigContext } from 'expo/config';

function readRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is required. See .env.example.`);
  return value;
}

/** Adds the production project's settings to app.json, which the dev entries share. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  return {
    ...config,
    android: {
      ...config.android,
      googleServicesFile: readRequiredVariable('GOOGLE_SERVICES_FILE'),
    },
    plugins: [...(config.plugins ?? []), './plugins/withIosSourceMap'],
    extra: {
      firebaseOptions: {
        apiKey: readRequiredVariable('FIREBASE_API_KEY'),
        appId: readRequiredVariable('FIREBASE_APP_ID'),
        projectId: readRequiredVariable('FIREBASE_PROJECT_ID'),
      },
      functionsBaseUrl: readRequiredVariable('FUNCTIONS_BASE_URL'),
      mapboxAccessToken: readRequiredVariable('MAPBOX_ACCESS_TOKEN'),
    },
  };
}
