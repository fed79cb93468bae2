import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { sendRequest } from '../stack/sendRequest';
import type { StackAddress } from '../stack/stackAddress';

// Stands in for FCM and APNs. Messages are kept in a separate project of the Firestore emulator,
// so that the product's database and rules know nothing of them.
const CHANNEL_PROJECT_ID = 'demo-push-channel';
const EMULATOR_ADMIN_HEADERS = { Authorization: 'Bearer owner' };

interface MessageDocument {
  createTime: string;
  fields: { json: { stringValue: string } };
}

function postToChannel(
  { firestoreUrl }: StackAddress,
  endpoint: '/messages' | ':runQuery',
  body: object,
): Promise<Response> {
  const url = `${firestoreUrl}/v1/projects/${CHANNEL_PROJECT_ID}/databases/(default)/documents${endpoint}`;
  return sendRequest(url, {
    method: 'POST',
    headers: EMULATOR_ADMIN_HEADERS,
    body: JSON.stringify(body),
  });
}

export async function sendFakePush(
  address: StackAddress,
  token: string,
  message: PushMessage,
): Promise<void> {
  await postToChannel(address, '/messages', {
    fields: { token: { stringValue: token }, json: { stringValue: JSON.stringify(message) } },
  });
}

/** Returns every message that was sent to the device with `token`, oldest first. */
export async function readFakePushes(address: StackAddress, token: string): Promise<PushMessage[]> {
  const fieldFilter = { field: { fieldPath: 'token' }, op: 'EQUAL', value: { stringValue: token } };
  const response = await postToChannel(address, ':runQuery', {
    structuredQuery: { from: [{ collectionId: 'messages' }], where: { fieldFilter } },
  });
  const results = (await response.json()) as { document?: MessageDocument }[];
  return results
    .flatMap((result) => result.document ?? [])
    .sort((first, second) => Date.parse(first.createTime) - Date.parse(second.createTime))
    .map((document) => JSON.parse(document.fields.json.stringValue));
}
