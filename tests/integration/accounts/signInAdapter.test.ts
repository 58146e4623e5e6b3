import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { createSignInServices } from '@/platform/native/createSignInServices';

jest.mock('react-native-config', () => ({}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: {},
    Scope: {},
  },
  appleAuthAndroid: {
    isSupported: true,
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: {},
    Scope: {},
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const SETTINGS = {
  SERVER_URL: 'https://pacemark.example/',
  APPLE_SERVICE_ID: 'service-id',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
};

function createSocialSignIn(os: 'ios' | 'android', settings: Partial<typeof SETTINGS> = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(Config, SETTINGS, settings);
  return createSignInServices().socialSignIn;
}

test.each([
  ['ios', { GOOGLE_IOS_CLIENT_ID: '' }, ['apple']],
  ['android', { APPLE_SERVICE_ID: '' }, ['google']],
] as const)('%s offers only the configured providers', (os, settings, expected) => {
  expect(createSocialSignIn(os, settings).providers).toEqual(expected);
});

test('Apple on iOS returns the raw nonce and the joined name', async () => {
  (appleAuth.performRequest as jest.Mock).mockResolvedValue({
    identityToken: 'id-token',
    nonce: 'raw',
    authorizationCode: 'code',
    fullName: { givenName: 'Ada', familyName: 'Byron' },
  });
  expect(await createSocialSignIn('ios').authorizeWithApple()).toEqual({
    idToken: 'id-token',
    nonce: 'raw',
    authorizationCode: 'code',
    name: 'Ada Byron',
  });
});

test('Apple on Android uses the return URL that the server sends', async () => {
  (appleAuthAndroid.signIn as jest.Mock).mockResolvedValue({ id_token: 'id', nonce: 'raw' });
  await createSocialSignIn('android').authorizeWithApple();
  expect(appleAuthAndroid.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ redirectUri: 'https://pacemark.example/auth/apple/callback' }),
  );
});

test.each(['ios', 'android'] as const)('cancelling Apple on %s resolves to null', async (os) => {
  (appleAuth.performRequest as jest.Mock).mockRejectedValue({ code: '1001' });
  (appleAuthAndroid.signIn as jest.Mock).mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));
  expect(await createSocialSignIn(os).authorizeWithApple()).toBeNull();
});

test('any other Apple failure rejects', async () => {
  (appleAuth.performRequest as jest.Mock).mockRejectedValue({ code: '1004' });
  await expect(createSocialSignIn('ios').authorizeWithApple()).rejects.toEqual({ code: '1004' });
});

test.each([
  [{ type: 'success', data: { idToken: 'id-token' } }, { idToken: 'id-token' }],
  [{ type: 'cancelled', data: null }, null],
])('the Google response %j is converted', async (response, expected) => {
  (GoogleSignin.signIn as jest.Mock).mockResolvedValue(response);
  expect(await createSocialSignIn('android').authorizeWithGoogle()).toEqual(expected);
});
