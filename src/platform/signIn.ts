export type SignInProvider = 'apple' | 'google';

export interface AppleCredential {
  idToken: string;
  /** The raw value. The ID token holds its SHA-256 digest. */
  nonce: string;
  authorizationCode: string;
  /** Empty except on the first authorization. */
  name: string;
}

export interface GoogleCredential {
  idToken: string;
}

/** Each method runs the provider's own flow, and resolves to null when the user cancels. */
export interface SocialSignIn {
  /** The providers that this build is configured for. */
  providers: readonly SignInProvider[];
  authorizeWithApple(): Promise<AppleCredential | null>;
  authorizeWithGoogle(): Promise<GoogleCredential | null>;
}

export interface SignInServices {
  socialSignIn: SocialSignIn;
}
