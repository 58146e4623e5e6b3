import type { AppleCredential, SignInProvider, SocialSignIn } from '@/platform/signIn';

export interface ProviderAccount {
  email: string;
  name: string;
}

export interface FakeSocialSignIn extends SocialSignIn {
  /** The account that the user picks in a provider's dialog. Null cancels the dialog. */
  account: ProviderAccount | null;
}

export interface FakeSignInServices {
  socialSignIn: FakeSocialSignIn;
}

type IssueCredential = (
  provider: SignInProvider,
  account: ProviderAccount,
) => Promise<AppleCredential>;

export function createFakeSocialSignIn(issueCredential: IssueCredential): FakeSocialSignIn {
  const socialSignIn: FakeSocialSignIn = {
    providers: ['apple', 'google'],
    account: { email: 'sam@pacemark.test', name: 'Sam Okafor' },
    authorizeWithApple: () => authorize('apple'),
    authorizeWithGoogle: () => authorize('google'),
  };
  const authorize = async (provider: SignInProvider) =>
    socialSignIn.account && issueCredential(provider, socialSignIn.account);
  return socialSignIn;
}

export function createFakeSignInServices(): FakeSignInServices {
  return {
    socialSignIn: createFakeSocialSignIn(async (provider, { name }) => ({
      idToken: `${provider}-id-token`,
      nonce: 'nonce',
      authorizationCode: 'authorization-code',
      name,
    })),
  };
}
