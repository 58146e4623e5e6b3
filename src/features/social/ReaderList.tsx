import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '@/api/usePagedQuery';
import { ListItemFrame, ListRow, SkeletonList } from '@/components';
import { PagedList } from '@/features/common/PagedList';
import { UserAvatar } from '@/features/common/UserAvatar';

import type { ListedReader } from './queries';
import { useReaderName } from './useReaderName';

interface RowOptions {
  /** The buttons at the end of each row. */
  Actions: (props: { reader: ListedReader }) => ReactNode;
  /** For readers whose profile and avatar the server would refuse. */
  areProfilesHidden?: boolean;
}

function ReaderRow(props: RowOptions & { reader: ListedReader }): ReactNode {
  const { reader, Actions, areProfilesHidden } = props;
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('Reader', { userId: reader.id });
  return (
    <ListRow
      title={useReaderName(reader)}
      leading={
        <UserAvatar user={areProfilesHidden ? { ...reader, avatarMediaId: null } : reader} />
      }
      // The key keeps a recycled row from showing another reader's pending request.
      trailing={<Actions key={reader.id} reader={reader} />}
      onPress={areProfilesHidden ? undefined : openProfile}
    />
  );
}

interface ReaderListProps extends RowOptions {
  query: PagedQuery<ListedReader>;
  empty: ReactNode;
  header?: ReactElement;
}

export function ReaderList({ query, empty, header, ...row }: ReaderListProps): ReactNode {
  return (
    <PagedList
      query={query}
      keyExtractor={(reader) => reader.id}
      ListHeaderComponent={header}
      skeleton={<SkeletonList leading="avatar" />}
      empty={empty}
      renderItem={({ item, index }) => (
        <ListItemFrame index={index} count={query.data?.length ?? 0}>
          <ReaderRow reader={item} {...row} />
        </ListItemFrame>
      )}
    />
  );
}
