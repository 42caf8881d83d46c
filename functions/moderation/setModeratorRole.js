import { getAuth } from 'firebase-admin/auth';
import { boolean, object, string } from 'yup';
import { requireModerator } from '../accounts/access.js';
import { getAdminApp, getDatabase } from '../shared/firestore.js';
import { assignRole } from './assignRole.js';

const MAX_EMAIL_LENGTH = 254;

export const requestSchema = object({
  email: string().required().max(MAX_EMAIL_LENGTH),
  isModerator: boolean().required(),
});

export async function handleRequest({ email, isModerator }, request) {
  const context = { database: getDatabase(), auth: getAuth(getAdminApp()) };
  const { uid: moderatorId } = await requireModerator(context.database, request.auth);
  return { uid: await assignRole(context, { email, isModerator, moderatorId }) };
}
