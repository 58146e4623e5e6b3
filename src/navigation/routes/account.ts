import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';

import type { RouteTable } from '../routeTable';

export interface AccountParams {
  EditProfile: undefined;
  DeleteAccount: undefined;
}

export const accountRoutes: RouteTable<AccountParams> = {
  EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
