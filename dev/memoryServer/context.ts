import { v4 as createUuid } from 'uuid';

import { ApiError } from '@/api/apiError';
import type { Clock } from '@/platform/core';

import type { RouteRequest, Router } from '../fakes/router';
import type { RecordStore } from './RecordStore';

const SHARE_TOKEN_LENGTH = 22;

/** What the routes of the in-memory server share. */
export interface ServerContext {
  router: Router;
  clock: Pick<Clock, 'getNow'>;
  pageSize: number;
  /** By user id. */
  stores: Map<string, RecordStore>;
  requireUser(request: RouteRequest): string;
  requireStore(request: RouteRequest): RecordStore;
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new ApiError('not_found', 'Not found.', 404);
  }
  return value;
}

export function createShareToken(): string {
  return createUuid().slice(-SHARE_TOKEN_LENGTH);
}
