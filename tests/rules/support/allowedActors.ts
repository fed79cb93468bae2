import type { FirestoreError } from 'firebase/firestore';
import { ACTORS, type Actor } from './actors';
import type { Writes } from './documents';
import { PERMISSION_DENIED, type RulesClient } from './rulesClient';
import { getClient, seedDocuments } from './rulesProject';

type SendRequest = (client: RulesClient, actor: Actor) => Promise<unknown>;

function isAllowed(sendRequest: SendRequest, actor: Actor): Promise<boolean> {
  return sendRequest(getClient(actor), actor).then(
    () => true,
    (error: FirestoreError) => {
      if (error.code !== PERMISSION_DENIED.code) throw error;
      return false;
    },
  );
}

/** Returns the actors whom the rules allow to send `read`. */
export async function listReaders(read: SendRequest): Promise<Actor[]> {
  const results = await Promise.all(ACTORS.map((actor) => isAllowed(read, actor)));
  return ACTORS.filter((_, index) => results[index]);
}

/** Returns the actors whom the rules allow to send `write`, each starting from `documents`. */
export async function listWriters(documents: Writes, write: SendRequest): Promise<Actor[]> {
  const writers: Actor[] = [];
  await seedDocuments(documents);
  for (const actor of ACTORS) {
    if (!(await isAllowed(write, actor))) continue;
    writers.push(actor);
    await seedDocuments(documents);
  }
  return writers;
}
