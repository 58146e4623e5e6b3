import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/api/usePagedQuery';
import { BackHeader, Button, EmptyState, ListItemFrame, Screen, SkeletonList } from '@/components';
import { CLUBS_KEY } from '@/features/clubs/clubQueries';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { PagedList } from '@/features/common/PagedList';
import { ReaderRow } from '@/features/social/ReaderRow';
import { useApi } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function RemovedMembersScreen({ route }: ScreenProps<'RemovedMembers'>): ReactNode {
  const { clubId } = route.params;
  const { t } = useTranslation('clubs');
  const api = useApi();
  const query = usePagedQuery([CLUBS_KEY, clubId, 'bans'], (cursor) =>
    api.get('/api/v1/clubs/{clubId}/bans', { path: { clubId }, query: { cursor } }),
  );
  const allowBack = useClubMutation(
    (userId: string) =>
      api.delete('/api/v1/clubs/{clubId}/bans/{userId}', { path: { clubId, userId } }),
    { message: t('members.allowedBack') },
  );

  return (
    <Screen header={<BackHeader title={t('members.removedList')} />}>
      <PagedList
        query={query}
        keyExtractor={({ reader }) => reader.id}
        renderItem={({ item: { reader }, index }) => (
          <ListItemFrame index={index} count={query.data?.length ?? 0}>
            <ReaderRow isProfileHidden reader={reader}>
              <Button
                isCompact
                variant="secondary"
                label={t('members.allowBack')}
                isPending={allowBack.isPending && allowBack.variables === reader.id}
                onPress={() => allowBack.mutate(reader.id)}
              />
            </ReaderRow>
          </ListItemFrame>
        )}
        skeleton={<SkeletonList leading="avatar" rowCount={3} />}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t('members.noneRemovedTitle')}
            message={t('members.noneRemovedMessage')}
          />
        }
      />
    </Screen>
  );
}
