import { emailSchema } from '@fresh-sheet/domain/fields/email';
import { findUserByEmail } from '@fresh-sheet/functions/accounts/findAccount';
import { setModeratorRole } from '@fresh-sheet/functions/moderation/moderatorRole';
import { Command } from 'commander';
import { getAuth } from 'firebase-admin/auth';
import { runWithDatabase } from './core/database';
import { createProjectOption, type ProjectOptions } from './core/projectOption';
import { runCommand } from './core/runCommand';

interface GrantOptions extends ProjectOptions {
  revoke: boolean;
}

async function grantModerator(emailArgument: string, options: GrantOptions): Promise<void> {
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email) throw new Error(`email "${emailArgument}" is not a valid address`);

  await runWithDatabase(options, async (db, app) => {
    const user = await findUserByEmail({ auth: getAuth(app), db }, email);
    if (!user) throw new Error(`email "${email}" has no account. Sign up in the app first.`);
    if (user.status !== 'active' && !options.revoke) {
      throw new Error(`the account of "${email}" has status "${user.status}"`);
    }

    await setModeratorRole({ db, clock: Date }, user.id, !options.revoke);
    console.log(`${user.displayName} <${email}> is ${options.revoke ? 'not ' : ''}a moderator.`);
  });
}

runCommand(
  new Command('grant:moderator')
    .description('Gives an existing account access to the admin view.')
    .argument('<email>', 'the address with which the account signs in')
    .option('--revoke', 'remove the role instead', false)
    .addOption(createProjectOption())
    .action(grantModerator),
);
