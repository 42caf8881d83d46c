import { requireAccount } from '../account/requireAccount.js';
import { AboutScreen } from '../account/screens/AboutScreen.js';
import { DeleteAccountScreen } from '../account/screens/DeleteAccountScreen.js';
import { PasswordResetScreen } from '../account/screens/PasswordResetScreen.js';
import { ProfileScreen } from '../account/screens/ProfileScreen.js';
import { SignInScreen } from '../account/screens/SignInScreen.js';
import { VerifyEmailScreen } from '../account/screens/VerifyEmailScreen.js';
import { PlaceChecklistScreen } from '../checklists/screens/PlaceChecklistScreen.js';
import { TripChecklistScreen } from '../checklists/screens/TripChecklistScreen.js';
import { COMMUNITY_SCREENS } from '../community/communityScreens.js';
import { DirectionsScreen } from '../directions/screens/DirectionsScreen.js';
import { FollowTrailScreen } from '../directions/screens/FollowTrailScreen.js';
import { ExploreScreen } from '../explore/screens/ExploreScreen.js';
import { WeekendScreen } from '../explore/screens/WeekendScreen.js';
import { OfflineMapsScreen } from '../offline/screens/OfflineMapsScreen.js';
import { PlaceDetailScreen } from '../places/screens/PlaceDetailScreen.js';
import { TrailDetailScreen } from '../trails/screens/TrailDetailScreen.js';
import { EditTripScreen } from '../trips/screens/EditTripScreen.js';
import { NewTripScreen } from '../trips/screens/NewTripScreen.js';
import { TripDetailScreen } from '../trips/screens/TripDetailScreen.js';
import { TripMapScreen } from '../trips/screens/TripMapScreen.js';
import { TripsScreen } from '../trips/screens/TripsScreen.js';

/** The first screen of each tab's stack, in tab order. */
export const TABS = [
  { name: 'Explore', component: ExploreScreen, icon: 'compass', labelKey: 'explore.title' },
  { name: 'Trips', component: TripsScreen, icon: 'bag-suitcase', labelKey: 'trips.title' },
  {
    name: 'Profile',
    component: ProfileScreen,
    icon: 'account-circle',
    labelKey: 'account.profile',
  },
];

/** The screens that every tab's stack can push, by route name. */
export const STACK_SCREENS = {
  ...COMMUNITY_SCREENS,
  About: AboutScreen,
  DeleteAccount: requireAccount(DeleteAccountScreen),
  Directions: DirectionsScreen,
  EditTrip: EditTripScreen,
  FollowTrail: FollowTrailScreen,
  NewTrip: NewTripScreen,
  OfflineMaps: OfflineMapsScreen,
  PasswordReset: PasswordResetScreen,
  PlaceChecklist: PlaceChecklistScreen,
  PlaceDetail: PlaceDetailScreen,
  SignIn: SignInScreen,
  TrailDetail: TrailDetailScreen,
  TripChecklist: TripChecklistScreen,
  TripDetail: TripDetailScreen,
  TripMap: TripMapScreen,
  VerifyEmail: requireAccount(VerifyEmailScreen),
  Weekend: WeekendScreen,
};
