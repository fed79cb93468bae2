import type { ReactElement } from 'react';
import { useFakePushes } from '../../push/useFakePushes';
import { browserServices } from '../browserServices';
import { pushTapChannel, stackAddress } from '../previewSettings';

const MAX_LISTED_PUSH_COUNT = 3;

export function PushList(): ReactElement {
  const messages = useFakePushes(stackAddress, browserServices.push.token) ?? [];
  const newestMessages = messages.slice(-MAX_LISTED_PUSH_COUNT).reverse();

  return (
    <section>
      <h2>Delivered pushes</h2>
      {messages.length === 0 && <p>None yet. Sign in and allow push to get them.</p>}
      {newestMessages.map((message) => (
        <button
          key={message.data.notificationId}
          type="button"
          className="push"
          onClick={() => pushTapChannel.postMessage(message)}
        >
          <strong>{message.title}</strong> {message.body}
        </button>
      ))}
    </section>
  );
}
