import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';

import { createRouter } from '../../../dev/fakes/router';
import { press, renderApp, type } from '../../support/renderApp';

const EMAIL = 'ada@example.com';
const CREDENTIALS = { userId: '00000000-0000-4000-8000-0000000000a1', email: EMAIL, token: 'new' };

function refuseWith(code: string, status = 400) {
  return () => {
    throw new ApiError(code, code, status);
  };
}

async function renderSignIn(options: { path?: string; isSignedIn?: boolean } = {}) {
  const router = createRouter();
  const recipients: string[] = [];
  router.on('post', '/api/v1/auth/magic-links', ({ body }) => void recipients.push(body.email));
  router.on('post', '/api/v1/auth/magic-links/lookup', () => ({
    email: EMAIL,
    isRedeemable: true,
  }));
  router.on('post', '/api/v1/auth/magic-links/redeem', () => CREDENTIALS);
  router.on('post', '/api/v1/auth/apple', () => CREDENTIALS);
  router.on('post', '/api/v1/auth/google', () => CREDENTIALS);
  const app = await renderApp({ router, isSignedIn: false, ...options });
  return { ...app, router, recipients };
}

async function requestLink(email = EMAIL) {
  await type('Your e-mail address', email);
  await press('Send me a sign-in link');
}

const findTabBar = () => screen.findByRole('tab', { name: 'Library' });

describe('requesting a link', () => {
  test('the trimmed address gets a link', async () => {
    const { recipients } = await renderSignIn();
    await requestLink(` ${EMAIL} `);
    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(recipients).toEqual([EMAIL]);
  });

  test('a malformed address shows an error and sends nothing', async () => {
    const { recipients } = await renderSignIn();
    await requestLink('ada@example');
    expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
    expect(recipients).toEqual([]);
  });

  test.each([
    ['too_many_links', 429, /try again in an hour/],
    ['email_failed', 503, /couldn’t send the e-mail/],
    ['unavailable', 503, /Offline/],
  ])('the error %s is explained', async (code, status, message) => {
    const { router } = await renderSignIn();
    router.on('post', '/api/v1/auth/magic-links', refuseWith(code, status));
    await requestLink();
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('going back keeps the address for correction', async () => {
    await renderSignIn();
    await requestLink();
    await press('Use another address');
    expect(screen.getByLabelText('Your e-mail address')).toHaveDisplayValue(EMAIL);
  });
});

describe('opening a link while signed out', () => {
  test('a link that starts the app signs in', async () => {
    const app = await renderSignIn({ path: 'sign-in/token' });
    await findTabBar();
    expect(app.getAccount().email).toBe(EMAIL);
  });

  test('an expired link is resent without typing the address', async () => {
    const { router, openLink, recipients } = await renderSignIn();
    router.on('post', '/api/v1/auth/magic-links/redeem', refuseWith('link_expired'));
    await openLink('sign-in/token');
    await press('Send a new link');
    await screen.findByText('Check your inbox');
    expect(recipients).toEqual([EMAIL]);
  });

  test('an unknown link leads back to the form', async () => {
    const { router, openLink } = await renderSignIn();
    router.on('post', '/api/v1/auth/magic-links/redeem', refuseWith('link_invalid'));
    await openLink('sign-in/token');
    await press('Back to sign-in');
    expect(await screen.findByLabelText('Your e-mail address')).toBeOnTheScreen();
  });

  test('a link opened offline can be retried', async () => {
    const { router, openLink } = await renderSignIn();
    router.on('post', '/api/v1/auth/magic-links/redeem', refuseWith('unavailable', 503));
    await openLink('sign-in/token');
    await screen.findByText('We couldn’t sign you in');
    router.on('post', '/api/v1/auth/magic-links/redeem', () => CREDENTIALS);
    await press('Try again');
    expect(await findTabBar()).toBeOnTheScreen();
  });
});

describe('opening a link while signed in', () => {
  test('a link to the same account only says so', async () => {
    const { router, openLink, getAccount } = await renderSignIn({ isSignedIn: true });
    const link = { email: getAccount().email!, isRedeemable: false };
    router.on('post', '/api/v1/auth/magic-links/lookup', () => link);
    await openLink('sign-in/token');
    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });

  test('confirming switches to the account of the link', async () => {
    const app = await renderSignIn({ isSignedIn: true });
    await app.openLink('sign-in/token');
    await press('Switch accounts');
    await waitFor(() => expect(app.getAccount().email).toBe(EMAIL));
  });

  test('declining keeps the current account', async () => {
    const app = await renderSignIn({ isSignedIn: true });
    const account = app.getAccount();
    await app.openLink('sign-in/token');
    await press('Stay signed in');
    await waitFor(() => expect(screen.queryByText('Switch accounts?')).not.toBeOnTheScreen());
    expect(app.getAccount()).toBe(account);
  });

  test('an expired link to another account offers no switch', async () => {
    const { router, openLink } = await renderSignIn({ isSignedIn: true });
    const link = { email: EMAIL, isRedeemable: false };
    router.on('post', '/api/v1/auth/magic-links/lookup', () => link);
    await openLink('sign-in/token');
    expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  });
});

describe('providers', () => {
  test.each(['Apple', 'Google'])('%s signs in', async (provider) => {
    await renderSignIn();
    await press(`Continue with ${provider}`);
    expect(await findTabBar()).toBeOnTheScreen();
  });

  test('cancelling the dialog shows no error', async () => {
    const { services } = await renderSignIn();
    services.socialSignIn.account = null;
    await press('Continue with Apple');
    await waitFor(() => expect(screen.getByLabelText('Continue with Apple')).toBeEnabled());
    expect(screen.queryByText(/didn’t work/)).toBeNull();
  });

  test('a refused token shows an error', async () => {
    const { router } = await renderSignIn();
    router.on('post', '/api/v1/auth/google', refuseWith('id_token_invalid'));
    await press('Continue with Google');
    expect(await screen.findByText(/That sign-in didn’t work/)).toBeOnTheScreen();
  });
});

test.each([
  ['session_expired', 'Please sign in again'],
  ['account_deleted', 'Your account was deleted'],
])('a 401 with %s returns to sign-in with a notice', async (code, notice) => {
  const { router, openLink } = await renderSignIn({ isSignedIn: true });
  router.on('get', '/api/v1/clubs/at-risk', refuseWith(code, 401));
  await openLink('settings/delete-account');
  expect(await screen.findByText(notice)).toBeOnTheScreen();
});
