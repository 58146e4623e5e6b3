import type { SignInServices } from '../signIn';

export function createSignInServices(): SignInServices {
  return {};
}
