import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/runtime/hooks';
import { getRetryDelay } from '@/sync/getRetryDelay';
import type { MediaKind } from '@/sync/media/mediaFiles';

interface MediaFile {
  uri: string | null;
  /** True from the first failed download until one succeeds. */
  isUnavailable: boolean;
}

/**
 * Loads a file from the device or the server. A record can arrive before its file has been
 * uploaded, so a failed download is repeated while the caller is mounted.
 */
export function useMediaFile(mediaId: string | null, kind: MediaKind): MediaFile {
  const { media } = useAccount();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['media', mediaId],
    queryFn: mediaId === null ? skipToken : () => media.loadFile(mediaId, kind),
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      state.status === 'error' && getRetryDelay(state.errorUpdateCount - 1),
  });
  return { uri: data ?? null, isUnavailable: data === undefined && errorUpdateCount > 0 };
}

/** A URI that `Image` can load. Null until the file is on the device. */
export function useMediaUri(mediaId: string | null): string | null {
  return useMediaFile(mediaId, 'image').uri;
}
