import { emailCodeSchema } from '@fresh-sheet/domain/accounts/emailCode';
import { emailSchema } from '@fresh-sheet/domain/fields/email';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { Hono } from 'hono';
import { ZodError, z } from 'zod';
import { deleteAccountByUid } from '../accounts/accountDeletion';
import { findUserByEmail } from '../accounts/findAccount';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { issueEmailCode } from '../email-codes/issueEmailCode';
import type { EmailCodeTarget } from '../email-codes/storedEmailCode';
import { verifyEmailCode } from '../email-codes/verifyEmailCode';
import { renderPage } from './layout';
import {
  ACCOUNT_DELETED_PAGE,
  buildCodeFormPage,
  buildEmailFormPage,
  NO_ACCOUNT_PAGE,
} from './pages/deletionPages';

/** What the HTTP function passes to the routes beside the request. */
export interface WebEnvironment {
  Bindings: { ipAddress: string };
}

/** Reads either form as typed. It never fails, so that a form can be shown again with its error. */
const formSchema = z.object({
  email: z.string().catch(''),
  code: z.string().catch(''),
  shouldDeleteContributions: z.stringbool().catch(false),
});

function parseTarget(email: string): EmailCodeTarget {
  return { purpose: 'account_deletion', email: emailSchema.parse(email) };
}

/** Returns the user's text for a validation error or a refusal, and rethrows any other `error`. */
function getFormErrorMessage(error: unknown): string | undefined {
  if (error instanceof ZodError) return error.issues[0]?.message;
  if (error instanceof RefusalError) return getErrorMessage(error);
  throw error;
}

/** Account deletion without the app. Only someone with the code learns if an account exists. */
export function createDeletionRoutes(context: ServerContext): Hono<WebEnvironment> {
  const { getConfig } = context;
  const routes = new Hono<WebEnvironment>();

  routes.get('/', ({ html }) =>
    html(renderPage(getConfig(), buildEmailFormPage(getConfig(), { email: '' }))),
  );

  routes.post('/', async ({ req, env, html }) => {
    const config = getConfig();
    const form = formSchema.parse(await req.parseBody());
    try {
      await issueEmailCode(context, parseTarget(form.email), { requesterId: env.ipAddress });
      return html(renderPage(config, buildCodeFormPage(config, form)));
    } catch (error) {
      const errorMessage = getFormErrorMessage(error);
      return html(renderPage(config, buildEmailFormPage(config, { ...form, errorMessage })), 422);
    }
  });

  routes.post('/confirm', async ({ req, html }) => {
    const config = getConfig();
    const form = formSchema.parse(await req.parseBody());
    const { code, email, ...options } = form;
    try {
      await verifyEmailCode(context, parseTarget(email), emailCodeSchema.parse(code));
    } catch (error) {
      const errorMessage = getFormErrorMessage(error);
      return html(renderPage(config, buildCodeFormPage(config, { ...form, errorMessage })), 422);
    }

    const user = await findUserByEmail(context, emailSchema.parse(email));
    if (user) await deleteAccountByUid(context, user.id, options);
    return html(renderPage(config, user ? ACCOUNT_DELETED_PAGE : NO_ACCOUNT_PAGE));
  });

  return routes;
}
