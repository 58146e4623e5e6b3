import { v4 as createUuid } from 'uuid';

import { ApiError } from '@/api/apiError';
import type { Schemas } from '@/api/types';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/domain/clubs/limits';

import type { RouteRequest } from '../fakes/router';
import { createShareToken, requireFound, type ServerContext } from './context';

interface StoredPoll extends Pick<Schemas['Poll'], 'id' | 'question' | 'closesAt' | 'options'> {
  ownerId: string;
  shareToken: string | null;
  guestIds: Set<string>;
  optionIdsByUserId: Map<string, string>;
}

function createOption(input: Schemas['NewPollOptionRequest']): Schemas['PollOption'] {
  const { kind, label = '', book, imageMediaId = null } = input;
  const unknownValues = { isbn: null, pageCount: null, chapterCount: null, genre: null };
  return {
    id: createUuid(),
    kind,
    label: book?.title ?? label,
    book: book
      ? { id: createUuid(), authors: [], coverMediaId: null, ...unknownValues, ...book }
      : null,
    imageMediaId,
  };
}

/** Serves the polls that belong to no club. */
export function servePolls({ router, clock, stores, requireUser }: ServerContext): void {
  const polls: StoredPoll[] = [];
  const hasPassed = (instant: string) => new Date(instant) <= clock.getNow();
  const listVisible = (userId: string) =>
    polls.filter((poll) => poll.ownerId === userId || poll.guestIds.has(userId));

  function requireVisiblePoll(request: RouteRequest): StoredPoll {
    return requireFound(
      listVisible(requireUser(request)).find(({ id }) => id === request.path.pollId),
    );
  }

  function requireManagedPoll(request: RouteRequest): StoredPoll {
    const poll = requireVisiblePoll(request);
    if (poll.ownerId !== requireUser(request)) {
      throw new ApiError('admin_only', 'The user does not manage the poll.', 403);
    }
    return poll;
  }

  function describePoll(poll: StoredPoll, request: RouteRequest): Schemas['Poll'] {
    const userId = requireUser(request);
    const { id, question, closesAt, options } = poll;
    const ownOptionId = poll.optionIdsByUserId.get(userId) ?? null;
    const isClosed = hasPassed(closesAt);
    const canManage = poll.ownerId === userId;
    const profile = stores.get(poll.ownerId)?.listRecords('profile')[0];
    const votes = [...poll.optionIdsByUserId.values()];
    const voteCounts = options.map((option) => votes.filter((vote) => vote === option.id).length);
    return {
      id,
      question,
      closesAt,
      options,
      ownOptionId,
      isClosed,
      canManage,
      author: { id: poll.ownerId, displayName: profile?.displayName ?? '', avatarMediaId: null },
      club: null,
      nextReadId: null,
      voteCounts: isClosed || ownOptionId ? voteCounts : null,
      shareToken: canManage ? poll.shareToken : null,
    };
  }

  router.on('post', '/api/v1/polls', (request) => {
    const ownerId = requireUser(request);
    const { question, closesAt, options } = request.body;
    if (
      options.length < MIN_OPTION_COUNT ||
      options.length > MAX_OPTION_COUNT ||
      hasPassed(closesAt)
    ) {
      throw new ApiError('invalid', 'options or closesAt is out of range.', 400);
    }
    const poll: StoredPoll = {
      id: createUuid(),
      ownerId,
      question,
      closesAt,
      options: options.map(createOption),
      shareToken: createShareToken(),
      guestIds: new Set(),
      optionIdsByUserId: new Map(),
    };
    polls.unshift(poll);
    return describePoll(poll, request);
  });

  router.on('get', '/api/v1/polls', (request) => ({
    results: listVisible(requireUser(request)).map((poll) => describePoll(poll, request)),
    nextCursor: null,
  }));

  router.on('get', '/api/v1/polls/{pollId}', (request) =>
    describePoll(requireVisiblePoll(request), request),
  );

  router.on('put', '/api/v1/polls/{pollId}/vote', (request) => {
    const poll = requireVisiblePoll(request);
    if (hasPassed(poll.closesAt)) {
      throw new ApiError('poll_closed', 'The poll has closed.', 409);
    }
    if (!poll.options.some(({ id }) => id === request.body.optionId)) {
      throw new ApiError('unknown_option', 'optionId is not an option of the poll.', 400);
    }
    poll.optionIdsByUserId.set(requireUser(request), request.body.optionId);
    return describePoll(poll, request);
  });

  router.on('post', '/api/v1/polls/{pollId}/close', (request) => {
    requireManagedPoll(request).closesAt = clock.getNow().toISOString();
    return undefined;
  });

  router.on('post', '/api/v1/polls/{pollId}/link', (request) => {
    const poll = requireManagedPoll(request);
    poll.shareToken ??= createShareToken();
    return describePoll(poll, request);
  });

  router.on('delete', '/api/v1/polls/{pollId}/link', (request) => {
    const poll = requireManagedPoll(request);
    poll.shareToken = null;
    poll.guestIds.clear();
    return undefined;
  });

  router.on('post', '/api/v1/poll-links/{token}', (request) => {
    const userId = requireUser(request);
    const poll = requireFound(polls.find(({ shareToken }) => shareToken === request.path.token));
    poll.guestIds.add(userId);
    return describePoll(poll, request);
  });
}
