import { AboutScreen } from '../account/screens/AboutScreen.js';
import { PasswordResetScreen } from '../account/screens/PasswordResetScreen.js';
import { ProfileScreen } from '../account/screens/ProfileScreen.js';
import { SignInScreen } from '../account/screens/SignInScreen.js';
import { ExploreScreen } from '../explore/screens/ExploreScreen.js';
import { WeekendScreen } from '../explore/screens/WeekendScreen.js';
import { PlaceDetailScreen } from '../places/screens/PlaceDetailScreen.js';

/** The first screen of each tab's stack, in tab order. */
export const TABS = [
  { name: 'Explore', component: ExploreScreen, icon: 'compass', labelKey: 'explore.title' },
  {
    name: 'Profile',
    component: ProfileScreen,
    icon: 'account-circle',
    labelKey: 'account.profile',
  },
];

/** The screens that every tab's stack can push, by route name. */
export const STACK_SCREENS = {
  About: AboutScreen,
  PasswordReset: PasswordResetScreen,
  PlaceDetail: PlaceDetailScreen,
  SignIn: SignInScreen,
  Weekend: WeekendScreen,
};
