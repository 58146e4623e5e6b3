import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { AppleCredential, GoogleCredential, SignInProvider, SignInServices } from '../signIn';

/** Registered as the return URL of the Services ID. The web view intercepts it. */
const APPLE_REDIRECT_PATH = '/auth/apple/callback';

function requireValue(value: string | null | undefined, name: string): string {
  if (!value) {
    throw new Error(`Sign-in requires ${name}, which is missing.`);
  }
  return value;
}

function joinName(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

// On both platforms the library generates the nonce, sends its digest and returns the raw value.
async function authorizeWithAppleOnIos(): Promise<AppleCredential> {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return {
    idToken: requireValue(response.identityToken, 'identityToken'),
    nonce: response.nonce,
    authorizationCode: requireValue(response.authorizationCode, 'authorizationCode'),
    name: joinName(response.fullName?.givenName, response.fullName?.familyName),
  };
}

async function authorizeWithAppleOnAndroid(): Promise<AppleCredential> {
  appleAuthAndroid.configure({
    clientId: requireValue(Config.APPLE_SERVICE_ID, 'APPLE_SERVICE_ID'),
    redirectUri: requireValue(Config.SERVER_URL, 'SERVER_URL').replace(/\/*$/, APPLE_REDIRECT_PATH),
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const response = await appleAuthAndroid.signIn();
  return {
    idToken: requireValue(response.id_token, 'id_token'),
    nonce: requireValue(response.nonce, 'nonce'),
    authorizationCode: response.code,
    name: joinName(response.user?.name?.firstName, response.user?.name?.lastName),
  };
}

function isAppleCancellation(error: unknown): boolean {
  // The Android module rejects with the constant as the message, not as the code.
  return Platform.OS === 'ios'
    ? isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED
    : error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

async function authorizeWithApple(): Promise<AppleCredential | null> {
  try {
    return await (Platform.OS === 'ios' ? authorizeWithAppleOnIos : authorizeWithAppleOnAndroid)();
  } catch (error) {
    if (isAppleCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function authorizeWithGoogle(): Promise<GoogleCredential | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The server's session replaces Google's, so the next sign-in offers the account chooser again.
  await GoogleSignin.signOut();
  return { idToken: requireValue(response.data.idToken, 'idToken') };
}

function listConfiguredProviders(): SignInProvider[] {
  const isIos = Platform.OS === 'ios';
  const providers: SignInProvider[] = [];
  if (isIos ? appleAuth.isSupported : Config.APPLE_SERVICE_ID && appleAuthAndroid.isSupported) {
    providers.push('apple');
  }
  if (Config.GOOGLE_WEB_CLIENT_ID && (!isIos || Config.GOOGLE_IOS_CLIENT_ID)) {
    providers.push('google');
  }
  return providers;
}

export function createSignInServices(): SignInServices {
  return {
    socialSignIn: { providers: listConfiguredProviders(), authorizeWithApple, authorizeWithGoogle },
  };
}
