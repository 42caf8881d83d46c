import { Argument, Command } from 'commander';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { assignRole } from '../functions/moderation/assignRole.js';
import { connectDatabase } from './connectDatabase.js';
import { ImportError } from './ImportError.js';

async function changeRole(action, email, options) {
  const { database, description } = await connectDatabase(options.project);
  const isModerator = action === 'grant';
  try {
    await assignRole({ database, auth: getAuth() }, { email, isModerator, moderatorId: null });
    console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator in ${description}.`);
  } finally {
    await database.terminate();
  }
}

const program = new Command('npm run moderator --')
  .description('Grants or revokes the moderator role. See docs/community.md.')
  .addArgument(new Argument('<action>').choices(['grant', 'revoke']))
  .argument('<email>', 'the verified email address of an existing account')
  .option('--project <id>', 'use this Firebase project instead of the running emulators')
  .action(changeRole);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof ImportError || error instanceof HttpsError)) throw error;
  program.error(`error: ${error.message}`);
}
