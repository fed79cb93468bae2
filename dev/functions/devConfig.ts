import type { ServerConfig } from '@fresh-sheet/functions/core/serverContext';
import { FIREBASE_OPTIONS, type StackAddress } from '../stack/stackAddress';

export function buildDevConfig({ functionsBaseUrl }: StackAddress): ServerConfig {
  return {
    hashSecret: 'dev-hash-secret',
    functionsBaseUrl,
    supportEmail: 'support@freshsheet.example',
    appStoreUrl: 'https://app-store.example/fresh-sheet',
    googlePlayUrl: 'https://google-play.example/fresh-sheet',
    webApiKey: FIREBASE_OPTIONS.apiKey,
    projectId: FIREBASE_OPTIONS.projectId,
  };
}
