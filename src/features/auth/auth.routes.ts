import type { ScreenRoute } from '@/domains/routes/screen-route';
import { CompanyPickerScreen } from './screens/company-picker.screen';
import { InvitationScreen } from './screens/invitation.screen';
import { SignInScreen } from './screens/sign-in.screen';

export const authRoutes: ScreenRoute[] = [
  { name: 'SignIn', component: SignInScreen, access: 'signed_out', path: 'sign-in' },
  { name: 'CompanyPicker', component: CompanyPickerScreen, access: 'signed_out' },
  { name: 'Invitation', component: InvitationScreen, access: 'anyone', path: 'invite/:token' },
];
