import {
  MAX_NOTE_LENGTH,
  MODERATION_ACTIONS,
  TARGET_TYPES,
} from '@embellie/domain/community/moderation';
import { number, object, string } from 'yup';
import { requireModerator } from '../accounts/access.js';
import { getDatabase } from '../shared/firestore.js';
import { resolveQueueEntry } from './resolveQueueEntry.js';

export const requestSchema = object({
  targetType: string().required().oneOf(TARGET_TYPES),
  // The id of a review is a uid followed by a place id.
  targetId: string()
    .required()
    .matches(/^(?!__)[\w-]{1,400}$/, '${path} must be a document id'),
  action: string().required().oneOf(MODERATION_ACTIONS),
  revision: number().integer().min(1).max(Number.MAX_SAFE_INTEGER),
  note: string().max(MAX_NOTE_LENGTH),
});

export async function handleRequest(parameters, { auth }) {
  const { targetType, targetId, action, revision, note = '' } = parameters;
  const database = getDatabase();
  const { uid: moderatorId } = await requireModerator(database, auth);
  const decision = { moderatorId, targetType, targetId, action, note: note.trim() };
  await resolveQueueEntry({ database, now: Date.now }, decision, revision);
  return {};
}
