import { html } from 'hono/html';
import type { ServerConfig } from '../../core/serverContext';
import { type Page, renderPageLink, renderSupportLink } from '../layout';

/** Update this page whenever the app stores, shows or sends something new about a person. */
export function buildPrivacyPage(config: ServerConfig): Page {
  const content = html`
    <hgroup>
      <h1>Privacy policy</h1>
      <p class="muted">Last updated January 10, 2027</p>
    </hgroup>
    <p class="card">
      You can browse without an account. We show no ads, sell no data and keep no history of your
      phone's location.
    </p>
    <section>
      <h2>What we store, and who sees it</h2>
      <ul>
        <li>
          <b>Your account.</b> Your e-mail address, name, home town, favorites, blocks, points,
          referrals, notification choices, your last reminder for each rink and 90 days of your inbox.
          Other members see only your name and badges. Your invitation link shows your name, and a
          friend whose code you use learns that you joined and when you first post.
        </li>
        <li>
          <b>Reports, reviews and photos.</b> These are public, with your name and the time, so
          anyone can learn where you have posted. We remove location and camera details from every
          photo. When you delete a post, we keep a private record of its rink and time, so that it
          can't be posted or rewarded twice.
        </li>
        <li>
          <b>Your listing and bench openings.</b> Signed-in members see these, with your name. A
          listing shows your town and a point rounded to about 5 km, never your address. Anyone with
          the link to an opening sees its rink, time, position and skill level, but not who posted it.
        </li>
        <li>
          <b>Contact details.</b> Signed-in members can get the phone number or e-mail address that
          you switch on for a listing or an opening, and no others. Those on an offer to play go only
          to the poster, once they confirm you.
        </li>
        <li>
          <b>Notes and offers to play.</b> You and the other person see these. A moderator sees a
          note only if one of you flags it.
        </li>
        <li>
          <b>Rink claims, rinks you add and flags.</b> Moderators see these, including a claim's
          business e-mail address. They can also see your account record, with your home town, and
          they keep a copy of a flagged or hidden post even after you edit or delete it. Their actions
          are logged.
        </li>
        <li><b>A push token</b> for your phone, if you turn on notifications.</li>
      </ul>
    </section>
    <section>
      <h2>Location</h2>
      <p>
        With your permission, your phone uses its position to sort rinks by distance. To load nearby
        reports, players and openings, it asks our database about the surrounding area. We don't
        save those requests or your exact position. If you list yourself as a free agent without
        choosing a town, your listing's rounded point comes from that position.
      </p>
    </section>
    <section>
      <h2>Counts and limits</h2>
      <p>
        Rink managers see daily totals of views, favorites and taps on Directions. To count a phone
        once a day, and to limit abuse, we keep keyed hashes (one-way fingerprints) of a random
        device number, IP addresses, e-mail addresses, e-mailed codes and whose contact details you
        looked up. They are deleted within about a week.
      </p>
    </section>
    <section>
      <h2>Services we rely on</h2>
      <ul>
        <li>
          Google Firebase hosts sign-in, our database and our servers, which may be in the United
          States. It keeps request logs, with IP addresses, for a limited time.
        </li>
        <li>Mapbox draws the map, so it receives your IP address and the area that you view.</li>
        <li>
          Our mail provider delivers your codes. Apple and Google deliver notifications, which can
          include a member's name or the text of a note.
        </li>
        <li>A geocoding service receives the address of a rink that you add, and nothing about you.</li>
      </ul>
    </section>
    <section>
      <h2>Deleting your account</h2>
      <p>
        Use Settings in the app, or ${renderPageLink(config, 'delete-account', 'this page')}. We
        delete your account and your private data. Reports, reviews and photos stay under “Former
        member” unless you choose to delete them too. Approved rinks, and the details, photos,
        schedules and replies that you published as a manager, stay with no link to you. So do flags
        that you raised and the log of moderators' actions.
      </p>
      <p>
        One record remains: a keyed hash of your e-mail address, noting that it once had an account
        and whether that account was suspended. It stops repeat referral rewards and evading a
        suspension, and your address can't be read from it.
      </p>
    </section>
    <section>
      <h2>Children, your rights and contact</h2>
      <p>
        Accounts are for ages 13 and up. To tell us about a younger child's account, or to get a
        copy of your data or correct it, write to ${renderSupportLink(config)}.
      </p>
    </section>`;
  return {
    title: 'Privacy policy',
    description: 'What Fresh Sheet stores and who sees it.',
    content,
  };
}
