import { Argument, Command } from 'commander';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { assignRole } from '../functions/moderation/assignRole.js';
import { liftBan } from '../functions/moderation/liftBan.js';
import { connectDatabase } from './connectDatabase.js';
import { ImportError } from './ImportError.js';

const createRoleAction = (isModerator) => (context, email) =>
  assignRole(context, { email, isModerator, moderatorId: null });

const ACTIONS = {
  grant: { apply: createRoleAction(true), result: 'now a moderator' },
  revoke: { apply: createRoleAction(false), result: 'no longer a moderator' },
  unban: { apply: liftBan, result: 'no longer banned' },
};

async function runAction(actionName, email, options) {
  const { apply, result } = ACTIONS[actionName];
  const { database, description } = await connectDatabase(options.project);
  try {
    await apply({ database, auth: getAuth() }, email);
    console.log(`${email} is ${result} in ${description}.`);
  } finally {
    await database.terminate();
  }
}

const program = new Command('npm run moderator --')
  .description('Grants or revokes the moderator role, or lifts a ban. See docs/community.md.')
  .addArgument(new Argument('<action>').choices(Object.keys(ACTIONS)))
  .argument('<email>', 'the email address of an existing account; grant needs a verified one')
  .option('--project <id>', 'use this Firebase project instead of the running emulators')
  .action(runAction);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof ImportError || error instanceof HttpsError)) throw error;
  program.error(`error: ${error.message}`);
}
