import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '@/api/usePagedQuery';
import { ListItemFrame, SkeletonList } from '@/components';
import { PagedList } from '@/features/common/PagedList';

import type { ListedReader } from './queries';
import { ReaderRow } from './ReaderRow';

interface ReaderListProps {
  query: PagedQuery<ListedReader>;
  /** The buttons at the end of each row. */
  Actions: (props: { reader: ListedReader }) => ReactNode;
  areProfilesHidden?: boolean;
  empty: ReactNode;
  header?: ReactElement;
}

export function ReaderList(props: ReaderListProps): ReactNode {
  const { query, Actions, areProfilesHidden, empty, header } = props;
  return (
    <PagedList
      query={query}
      keyExtractor={(reader) => reader.id}
      ListHeaderComponent={header}
      skeleton={<SkeletonList leading="avatar" />}
      empty={empty}
      renderItem={({ item, index }) => (
        <ListItemFrame index={index} count={query.data?.length ?? 0}>
          <ReaderRow reader={item} isProfileHidden={areProfilesHidden}>
            {/* The key keeps a recycled row from showing another reader's pending request. */}
            <Actions key={item.id} reader={item} />
          </ReaderRow>
        </ListItemFrame>
      )}
    />
  );
}
