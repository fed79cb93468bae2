import { html } from 'hono/html';
import type { ServerConfig } from '../../core/serverContext';
import { type Page, renderPageLink, renderSupportLink } from '../layout';

export function buildTermsPage(config: ServerConfig): Page {
  const content = html`
    <hgroup>
      <h1>Terms of use</h1>
      <p class="muted">Last updated January 8, 2027</p>
    </hgroup>
    <p class="card">
      Fresh Sheet is free. Be honest and decent to other skaters, and check the ice yourself before
      you step on it. By using the app you agree to these terms.
    </p>
    <section>
      <h2>Your account</h2>
      <p>
        Anyone may browse. You must be 13 or older to create an account, and 18 or older to list
        yourself as a free agent or post a bench opening. Keep to one account, and never share a
        code that we e-mail to you.
      </p>
    </section>
    <section>
      <h2>A report is not a safety check</h2>
      <p>
        An ice report is one person's opinion at one moment. Nobody measures thickness or verifies
        it, and a good rating never means that ice will hold you. Follow posted signs and local
        authorities. Hours, prices and schedules can be out of date, so confirm with the rink.
      </p>
      <p>
        We don't vet players or organize games. Skating and hockey carry a risk of injury, and you
        meet people and play at your own risk.
      </p>
    </section>
    <section>
      <h2>What you may not do</h2>
      <p>We have no tolerance for objectionable content or abusive users. Don't:</p>
      <ul>
        <li>Post anything hateful, threatening, sexual, harassing or illegal.</li>
        <li>Post false reports or reviews, spam, or other people's private details.</li>
        <li>Pose as someone else, or claim a rink that you aren't authorized to manage.</li>
        <li>Use players' contact details for anything but arranging to skate.</li>
        <li>Farm points or referrals, or disrupt the service.</li>
      </ul>
      <p>
        You can flag any post and block any member in the app. Moderators review flags, and may hide
        content or suspend an account.
      </p>
    </section>
    <section>
      <h2>What you post</h2>
      <p>
        It stays yours. You confirm that you have the right to post it, and you give us a free,
        non-exclusive license to store, resize and show it on Fresh Sheet. Facts that you add about
        a rink become part of our directory, which we may publish under the Open Database License.
      </p>
    </section>
    <section>
      <h2>Points and badges</h2>
      <p>They are our thanks for helping out. They have no cash value and can't be transferred.</p>
    </section>
    <section>
      <h2>No warranty</h2>
      <p>
        Fresh Sheet is provided as is, and may change or stop. As far as the law allows, we aren't
        liable for loss or injury that comes from relying on it. Nothing here limits rights that the
        law where you live guarantees you.
      </p>
    </section>
    <section>
      <h2>Leaving, changes and contact</h2>
      <p>
        You can ${renderPageLink(config, 'delete-account', 'delete your account')} at any time. When
        these terms change, we update the date above. Send questions to ${renderSupportLink(config)}.
      </p>
    </section>`;
  return { title: 'Terms of use', description: 'The rules for using Fresh Sheet.', content };
}
