import { useAccount } from '../../account/hooks/useAccount.js';
import { useGatedAction } from '../../navigation/useGatedAction.js';
import { QUEUED_SERVER_TIMESTAMP } from '../../store/writeQueueSlice.js';
import { useToast } from '../../ui/ToastProvider.js';
import { useSendVoteMutation } from '../services/contributionsApi.js';
import { useContributorAction } from './useContributorAction.js';
import { useDescribeError } from './useDescribeError.js';

/**
 * Returns a function that sends a vote, a like or a confirmation, which also need a verified email
 * address. `buildWrite({ uid, createdAt }, ...args)` returns the write. A failure shows a toast.
 */
export function useVote(buildWrite) {
  const account = useAccount();
  const showToast = useToast();
  const describeError = useDescribeError();
  const [sendVote, { isLoading }] = useSendVoteMutation();

  async function sendWrite(...args) {
    const voter = { uid: account.uid, createdAt: QUEUED_SERVER_TIMESTAMP };
    const { error } = await sendVote({ type: 'create', ...buildWrite(voter, ...args) });
    if (error) showToast({ message: describeError(error) });
  }

  const sendIfVerified = useGatedAction(sendWrite, account?.isEmailVerified, 'VerifyEmail');
  return { castVote: useContributorAction(sendIfVerified), isVoting: isLoading };
}
