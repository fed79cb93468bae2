import { readFile } from 'node:fs/promises';
import { RULES_PATH } from './directories';
import { buildFunctionsBundle, runWithoutTriggers } from './functionsEmulator';
import { sendRequest } from './sendRequest';
import { LOOPBACK_HOST, PROJECT_ID, type StackAddress } from './stackAddress';

/** Gives a running stack the current functions and rules, and only the data that `seed` writes. */
export async function resetStack(address: StackAddress, seed?: () => Promise<void>): Promise<void> {
  const authUrl = `http://${LOOPBACK_HOST}:${address.ports.auth}`;
  const firestoreUrl = `http://${LOOPBACK_HOST}:${address.ports.firestore}`;
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  const rules = await readFile(RULES_PATH, 'utf8');
  await buildFunctionsBundle(address);

  // /reset also unregisters the triggers, so `seed` queues no events. Enabling them registers
  // them again and loads the new bundle.
  await runWithoutTriggers(address, async () => {
    await sendRequest(`${authUrl}/${projectPath}/accounts`, { method: 'DELETE' });
    await sendRequest(`${firestoreUrl}/reset`, { method: 'POST' });
    await sendRequest(`${firestoreUrl}/${projectPath}:securityRules`, {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ content: rules }] } }),
    });
    await seed?.();
  });
}
