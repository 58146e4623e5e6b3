import axios from 'axios';

import type { AppleCredential } from '@/platform/signIn';

import {
  createFakeSocialSignIn,
  type FakeSignInServices,
} from '../../fakes/createFakeSignInServices';

/** Gets signed tokens from the local identity provider, which the real server then verifies. */
export function createBrowserSignInServices(): FakeSignInServices {
  return {
    socialSignIn: createFakeSocialSignIn(async (provider, account) => {
      const params = { provider, ...account };
      return (await axios.get<AppleCredential>('/dev/identity/authorize', { params })).data;
    }),
  };
}
