import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PagedQuery } from '@/api/usePagedQuery';
import { ListItemFrame, ListRow, Row, SkeletonList } from '@/components';
import { PagedList } from '@/features/common/PagedList';
import { UserAvatar } from '@/features/common/UserAvatar';
import { spacing } from '@/theme';

import type { ListedReader } from './queries';
import { useReaderName } from './useReaderName';

/** Larger text leaves no room for buttons beside a name. */
const MAX_INLINE_FONT_SCALE = 1.3;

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
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  // The key keeps a recycled row from showing another reader's pending request.
  const actions = <Actions key={reader.id} reader={reader} />;
  return (
    <>
      <ListRow
        title={useReaderName(reader)}
        leading={
          <UserAvatar user={areProfilesHidden ? { ...reader, avatarMediaId: null } : reader} />
        }
        trailing={isStacked ? undefined : actions}
        onPress={areProfilesHidden ? undefined : openProfile}
      />
      {isStacked && (
        <Row gap="sm" justify="flex-end" style={{ paddingBottom: spacing.md }}>
          {actions}
        </Row>
      )}
    </>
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
