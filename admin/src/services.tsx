import type { AdminConfig } from '@fresh-sheet/domain/moderation/adminConfig';
import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import { createContext, use } from 'react';

export interface AdminServices {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsBaseUrl: string;
}

export function createServices({ functionsBaseUrl, ...options }: AdminConfig): AdminServices {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsBaseUrl),
    functionsBaseUrl,
  };
}

export const ServicesContext = createContext<AdminServices | null>(null);

export function useServices(): AdminServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
