import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { useDebouncedValue } from '@/features/common/useDebouncedValue';
import { useApi } from '@/runtime/hooks';

export const MAX_QUERY_LENGTH = 200;

export type CatalogSearchResult = Schemas['CatalogSearchResult'];

/** Searches once typing pauses. The previous results stay until the new ones arrive. */
export function useCatalogSearch(text: string): UseQueryResult<CatalogSearchResult[]> {
  const api = useApi();
  const query = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: ['catalog', 'search', query],
    queryFn: ({ signal }) => api.get('/api/v1/catalog', { query: { query }, signal }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
}
