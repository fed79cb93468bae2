import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { parseReferralCode } from '@fresh-sheet/domain/rewards/referral';
import { html } from 'hono/html';
import type { ServerContext } from '../../core/serverContext';
import { findReferralCodeOwner } from '../../rewards/referralCodes';
import { RINK_ART } from '../artwork';
import { type Page, renderOpenAppButton, renderStoreLinks } from '../layout';

const DESCRIPTION =
  'Find rinks near you, check the ice before you go, and get into more games with Fresh Sheet.';

/** Returns null unless `pathParameter` is the referral code of an active user. */
export async function loadInvitationPage(
  { db, getConfig }: ServerContext,
  pathParameter: string,
): Promise<Page | null> {
  const referralCode = parseReferralCode(pathParameter);
  if (!referralCode) return null;
  const referrer = await findReferralCodeOwner(db, referralCode);
  if (referrer?.status !== 'active') return null;

  const title = `${referrer.displayName} invited you to skate`;
  const content = html`
    ${RINK_ART}
    <hgroup>
      <h1>${title}</h1>
      <p class="muted">${DESCRIPTION}</p>
    </hgroup>
    <section class="card highlight centered">
      <h2 class="label">Your referral code</h2>
      <p class="code">${referralCode}</p>
      <p class="secondary">Enter it when you create your account.</p>
    </section>
    <section>${renderOpenAppButton(buildAppPath('invitation', referralCode))}</section>
    ${renderStoreLinks(getConfig())}`;
  return { title, description: DESCRIPTION, content };
}
