import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useSignedInAction } from '../../account/hooks/useSignedInAction.js';
import { useGatedAction } from '../../navigation/useGatedAction.js';
import { selectContributor } from '../store/contributorSlice.js';

/** Wraps an `action` that needs an account that is not banned. */
export function useMemberAction(action) {
  const { isBanned } = useSelector(selectContributor);
  return useSignedInAction(useGatedAction(action, !isBanned, 'AccountSuspended'));
}

/** Wraps an `action` that also needs the community rules accepted. */
export function useContributorAction(action) {
  const { hasAcceptedRules } = useSelector(selectContributor);
  return useMemberAction(useGatedAction(action, hasAcceptedRules, 'CommunityRules'));
}

/** Returns a function that opens the contribution form `screenName` with its route params. */
export function useOpenContributionForm(screenName) {
  const navigation = useNavigation();
  return useContributorAction((params) => navigation.navigate(screenName, params));
}
