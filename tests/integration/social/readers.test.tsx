import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

import { createRouter } from '../../../dev/fakes/router';
import { press, renderApp, type } from '../../support/renderApp';
import { buildPage, createSyncingRouter, OFFLINE, PRIYA, TOKEN, VISIBLE_BOOK } from './support';

const PRIVATE_PROFILE: Schemas['ReaderProfile'] = {
  reader: PRIYA,
  isPublic: false,
  followState: 'none',
  isFollower: false,
  counts: null,
};

test.each([
  'community',
  'readers',
  'readers/priya',
  'follows/followers',
  'catalog/entry',
  'privacy',
  'privacy/preview',
  'privacy/links',
  'privacy/blocked',
  `b/${TOKEN}`,
  `c/${TOKEN}`,
  `r/${TOKEN}`,
])('%s says when it is offline', async (path) => {
  await renderApp({ path });

  expect(await screen.findByText(OFFLINE)).toBeTruthy();
});

test('an empty feed leads to finding readers', async () => {
  const router = createRouter();
  router.on('get', '/api/v1/feed', () => buildPage([]));
  await renderApp({ path: 'community', router });
  await screen.findByText('Your feed is quiet');

  await press('Find readers');

  expect(await screen.findByLabelText('Search by name')).toBeTruthy();
});

test('a progress update shows the position at the time of the event', async () => {
  const router = createRouter();
  const event: Schemas['FeedEvent'] = {
    id: 'event',
    kind: 'progress',
    actor: PRIYA,
    book: VISIBLE_BOOK,
    progress: { unit: 'pages', total: 880, current: 220 },
    review: null,
    createdAt: '2027-01-11T08:00:00Z',
  };
  router.on('get', '/api/v1/feed', () => buildPage([event]));

  await renderApp({ path: 'community', router });

  expect(await screen.findByText('Read to page 220')).toBeTruthy();
  expect(screen.getByText('25%')).toBeTruthy();
});

test('a request to follow carries the link, after a new name has been pushed', async () => {
  const { router, pushedValues } = createSyncingRouter();
  const requests: unknown[] = [];
  router.on('get', '/api/v1/shared/readers/{token}', () => ({
    ...PRIVATE_PROFILE,
    followState: requests.length > 0 ? ('requested' as const) : ('none' as const),
  }));
  router.on('put', '/api/v1/following/{userId}', ({ body }) => {
    requests.push({ body, pushedValues: [...pushedValues] });
    return { followState: 'requested' as const };
  });
  await renderApp({ path: `r/${TOKEN}`, router });

  await press('Ask to follow');
  await type('Your name', 'Robin');
  await press('Continue');

  expect(await screen.findByText('Requested')).toBeTruthy();
  expect(requests).toEqual([{ body: { token: TOKEN }, pushedValues: [{ displayName: 'Robin' }] }]);
});

test.each([
  ['Approve', 'put'],
  ['Decline', 'delete'],
] as const)('%s takes a request off the list', async (action, method) => {
  const router = createRouter();
  let requests = [{ ...PRIYA, followState: 'none' as const }];
  router.on('get', '/api/v1/follow-requests', () => buildPage(requests));
  router.on(method, '/api/v1/followers/{userId}', () => void (requests = []));
  await renderApp({ path: 'follows/requests', router });

  await press(`${action} Priya Raman`);

  expect(await screen.findByText('No requests')).toBeTruthy();
});

describe('a profile’s menu', () => {
  async function openMenu() {
    const router = createRouter();
    const requests: unknown[] = [];
    router.on('get', '/api/v1/readers/{userId}', () => PRIVATE_PROFILE);
    router.on('put', '/api/v1/blocks/{userId}', ({ path }) => void requests.push(path));
    router.on('post', '/api/v1/reports', ({ body }) => void requests.push(body));
    await renderApp({ path: 'readers/priya', router });
    await press('More options');
    return requests;
  }

  test('blocks after a question', async () => {
    const requests = await openMenu();
    await press('Block');
    await screen.findByText('Block Priya Raman?');

    await press('Block');

    await screen.findByText('Priya Raman is blocked');
    expect(requests).toEqual([{ userId: 'priya' }]);
  });

  test('sends a report once it has a reason', async () => {
    const requests = await openMenu();
    await press('Report this reader');
    await press('Send report');
    await screen.findByText('Choose a reason.');

    await press('Spam or advertising', 'radio');
    await press('Send report');

    await screen.findByText('Thank you. A moderator will take a look.');
    expect(requests).toEqual([
      { targetType: 'profile', targetId: 'priya', reason: 'spam', details: '' },
    ]);
  });
});
