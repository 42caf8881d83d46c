import { useSelector } from 'react-redux';
import { selectContributor } from '../store/contributorSlice.js';

/** Returns a key for each decided submission of `submissions`, and how many are new to the user. */
export function useSubmissionDecisions(submissions) {
  const { seenDecisionKeys } = useSelector(selectContributor);
  const decisionKeys = submissions
    .filter(({ status }) => status !== 'pending')
    .map(({ id, status }) => `${id}/${status}`);
  const unseenCount = decisionKeys.filter((key) => !seenDecisionKeys.includes(key)).length;
  return { decisionKeys, unseenCount };
}
