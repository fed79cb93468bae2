import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { html } from 'hono/html';
import type { ServerConfig } from '../../core/serverContext';
import { type Markup, type Page, renderPageLink } from '../layout';

/** What the user last submitted, so that a refused form comes back filled in. */
interface FormState extends Partial<DeletionOptions> {
  email: string;
  errorMessage?: string;
}

function buildDeletionPage(content: Markup): Page {
  const description = 'Delete your Fresh Sheet account and its data.';
  return { title: 'Delete your account', description, content };
}

function renderError(errorMessage: string | undefined): Markup | null {
  return errorMessage ? html`<p class="alert" role="alert">${errorMessage}</p>` : null;
}

export function buildEmailFormPage(config: ServerConfig, form: FormState): Page {
  return buildDeletionPage(html`
    <hgroup>
      <h1>Delete your account</h1>
      <p class="muted">We'll e-mail you a code first, to check that the account is yours.</p>
    </hgroup>
    <div class="card">
      <ul>
        <li>Your name, e-mail address, favorites, points, listing, openings and notes are deleted.</li>
        <li>Your reports and reviews stay, signed “Former member”, unless you delete them too.</li>
        <li>This can't be undone. The ${renderPageLink(config, 'privacy', 'privacy policy')} has the details.</li>
      </ul>
    </div>
    <form method="post" action="${buildWebUrl(config.functionsBaseUrl, 'delete-account')}">
      <label>
        <span class="label">E-mail</span>
        <input class="field" name="email" type="email" value="${form.email}" autocomplete="email" required />
      </label>
      ${renderError(form.errorMessage)}
      <button class="button primary">Send code</button>
    </form>`);
}

export function buildCodeFormPage(config: ServerConfig, form: FormState): Page {
  return buildDeletionPage(html`
    <hgroup>
      <h1>Check your e-mail</h1>
      <p class="muted">Enter the code we sent to <b>${form.email}</b> to delete your account.</p>
    </hgroup>
    <form method="post" action="${buildWebUrl(config.functionsBaseUrl, 'delete-account/confirm')}">
      <input name="email" type="hidden" value="${form.email}" />
      <label>
        <span class="label">6-digit code</span>
        <input class="field code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      </label>
      ${renderError(form.errorMessage)}
      <label class="card row">
        <input class="checkbox" name="shouldDeleteContributions" type="checkbox"
          ${form.shouldDeleteContributions && 'checked'} />
        Also delete my reports, reviews and photos
      </label>
      <button class="button danger">Delete my account</button>
    </form>
    <p class="centered">${renderPageLink(config, 'delete-account', 'Send a new code')}</p>`);
}

export const ACCOUNT_DELETED_PAGE = buildDeletionPage(html`
  <hgroup>
    <h1>Your account is deleted</h1>
    <p class="muted">Thanks for skating with us. You can still browse rinks in the app as a guest.</p>
  </hgroup>`);

export const NO_ACCOUNT_PAGE = buildDeletionPage(html`
  <hgroup>
    <h1>No account to delete</h1>
    <p class="muted">That address has no Fresh Sheet account. You may have joined with another one.</p>
  </hgroup>`);
