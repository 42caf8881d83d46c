import { requireAccount } from '../account/requireAccount.js';
import { AccountSuspendedScreen } from './screens/AccountSuspendedScreen.js';
import { AddPhotoScreen } from './screens/AddPhotoScreen.js';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen.js';
import { ChallengesScreen } from './screens/ChallengesScreen.js';
import { CommunityReviewScreen } from './screens/CommunityReviewScreen.js';
import { CommunityRulesScreen } from './screens/CommunityRulesScreen.js';
import { EntryPlaceScreen } from './screens/EntryPlaceScreen.js';
import { ModerationQueueScreen } from './screens/ModerationQueueScreen.js';
import { MyContributionsScreen } from './screens/MyContributionsScreen.js';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen.js';
import { PlaceReviewsScreen } from './screens/PlaceReviewsScreen.js';
import { ReportContentScreen } from './screens/ReportContentScreen.js';
import { ReportDangerScreen } from './screens/ReportDangerScreen.js';
import { SubmitPlaceScreen } from './screens/SubmitPlaceScreen.js';
import { TrailDangersScreen } from './screens/TrailDangersScreen.js';
import { WriteReviewScreen } from './screens/WriteReviewScreen.js';

/** The community's stack screens, by route name. */
export const COMMUNITY_SCREENS = {
  AccountSuspended: AccountSuspendedScreen,
  AddPhoto: requireAccount(AddPhotoScreen),
  BlockedUsers: requireAccount(BlockedUsersScreen),
  Challenges: ChallengesScreen,
  CommunityReview: requireAccount(CommunityReviewScreen),
  CommunityRules: CommunityRulesScreen,
  EntryPlace: EntryPlaceScreen,
  ModerationQueue: requireAccount(ModerationQueueScreen),
  MyContributions: requireAccount(MyContributionsScreen),
  PhotoViewer: PhotoViewerScreen,
  PlaceReviews: PlaceReviewsScreen,
  ReportContent: requireAccount(ReportContentScreen),
  ReportDanger: requireAccount(ReportDangerScreen),
  SubmitPlace: requireAccount(SubmitPlaceScreen),
  TrailDangers: TrailDangersScreen,
  WriteReview: requireAccount(WriteReviewScreen),
};
