import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { putRecord } from '@/domain/changes';
import { createProfile } from '@/domain/defaults';
import type { Book } from '@/domain/records';

import { buildBook, USER_ID } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';
import { buildPage, createSyncingRouter, ENTRY, OFFLINE, PRIYA } from './support';

const REVIEW = { id: 'review', rating: 4, body: 'Wise.', createdAt: '2027-01-10T09:00:00Z' };
const OWN_REVIEW_ROUTE = '/api/v1/catalog/{catalogBookId}/own-review';

async function openReviews(fields: Partial<Book> = {}, otherReviews: string[] = []) {
  const { router } = createSyncingRouter();
  const server = { ownReview: null as Schemas['ReviewText'] | null };
  router.on('get', '/api/v1/catalog/{catalogBookId}/ratings', () => {
    const reviewCount = otherReviews.length + (server.ownReview ? 1 : 0);
    const averageRating = reviewCount > 0 ? 4.26 : null;
    const distribution = [0, 0, 0, reviewCount, 0];
    return { catalogBook: ENTRY, averageRating, reviewCount, distribution, ...server };
  });
  // One review per page.
  router.on('get', '/api/v1/catalog/{catalogBookId}/reviews', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    const reviews = otherReviews
      .slice(index, index + 1)
      .map((body) => ({ ...REVIEW, id: body, body, author: PRIYA, isProfileVisible: true }));
    return buildPage(reviews, index + 1 < otherReviews.length ? String(index + 1) : null);
  });
  router.on('put', OWN_REVIEW_ROUTE, ({ body }) => (server.ownReview = { ...REVIEW, ...body }));
  router.on('delete', OWN_REVIEW_ROUTE, () => void (server.ownReview = null));
  const book = buildBook({ catalogBookId: ENTRY.id, ...fields });
  const profile = { ...createProfile(USER_ID), displayName: 'Robin' };
  const changes = [putRecord('book', book), putRecord('profile', profile)];
  const app = await renderApp({ changes, path: `books/${book.id}?tab=reviews`, router });
  return { app, server };
}

test('Book detail shows the average and pages through the reviews', async () => {
  await openReviews({}, ['First review', 'Second review']);

  await press('Show more reviews');

  expect(await screen.findByText('Second review')).toBeTruthy();
  expect(screen.getByText('4.3 · 2 reviews')).toBeTruthy();
});

test('a long review is folded until it is opened', async () => {
  await openReviews({}, [`${'Word '.repeat(100)}The end.`]);
  await screen.findByText('Read more');
  expect(screen.queryByText(/The end/)).toBeNull();

  await press('Read more');

  expect(screen.getByText(/The end/)).toBeTruthy();
});

test('a private review is published as it is, with whole stars', async () => {
  const { server } = await openReviews({ origin: 'import', rating: 3.75, review: 'Imported.' });
  await press('Publish your private review');
  await screen.findByText('Reviews are public');
  expect(server.ownReview).toBeNull();

  await press('Publish review');

  expect(await screen.findByText('Your public review')).toBeTruthy();
  expect(server.ownReview).toMatchObject({ rating: 4, body: 'Imported.' });
});

test('a review needs a rating', async () => {
  const { server } = await openReviews();
  await press('Write a review');

  await press('Publish review');

  expect(await screen.findByText('Choose from one to five stars.')).toBeTruthy();
  expect(server.ownReview).toBeNull();
});

test('a failed publication keeps the text', async () => {
  const { app } = await openReviews();
  await press('Write a review');
  await press('5 stars', 'radio');
  await type('Your review (optional)', 'Worth it.');
  app.services.connectivity.setOnline(false);

  await press('Publish review');

  expect(await screen.findByText(OFFLINE)).toBeTruthy();
  expect(screen.getByDisplayValue('Worth it.')).toBeTruthy();
});

test('a published review can be deleted', async () => {
  const { server } = await openReviews({ rating: 5 });
  await press('Write a review');
  await press('Publish review');
  await press('Edit');

  await press('Delete review');
  await screen.findByText('Delete your review?');
  await press('Delete review');

  expect(await screen.findByText('No reviews yet')).toBeTruthy();
  expect(server.ownReview).toBeNull();
});

test('the reviews of a book that has never synced wait for a connection', async () => {
  const book = buildBook();

  await renderApp({ changes: [putRecord('book', book)], path: `books/${book.id}?tab=reviews` });

  expect(await screen.findByText(OFFLINE)).toBeTruthy();
});
