import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/api/usePagedQuery';
import { Badge, ListItemFrame, ListRow, SkeletonList } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { PagedList } from '@/features/common/PagedList';
import { UserAvatar } from '@/features/common/UserAvatar';
import { useReaderName } from '@/features/common/useReaderName';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useAccount, useApi } from '@/runtime/hooks';

import { type Club, type ClubMember, CLUBS_KEY } from './clubQueries';
import { MemberMenu } from './MemberMenu';

function MemberRow({ member, onPress }: { member: ClubMember; onPress(): void }): ReactNode {
  const { reader, role, joinedAt, isProfileVisible } = member;
  const { t } = useTranslation('clubs');
  const name = useReaderName(reader);
  const date = useFormat().formatDate(getLocalDate(new Date(joinedAt)), 'withYear');
  const isSelf = reader.id === useAccount().userId;
  return (
    <ListRow
      title={isSelf ? t('members.you', { name }) : name}
      subtitle={t('members.joined', { date })}
      leading={<UserAvatar user={reader} isImageHidden={!isProfileVisible} />}
      badge={role === 'admin' ? <Badge tone="accent" label={t('admin')} /> : undefined}
      onPress={isSelf ? undefined : onPress}
    />
  );
}

export function ClubMembersTab({ club }: { club: Club }): ReactNode {
  const api = useApi();
  const menu = useSheet();
  const [selectedMember, setSelectedMember] = useState<ClubMember | null>(null);
  const query = usePagedQuery([CLUBS_KEY, club.id, 'members'], (cursor) =>
    api.get('/api/v1/clubs/{clubId}/members', { path: { clubId: club.id }, query: { cursor } }),
  );

  function openMenu(member: ClubMember): void {
    setSelectedMember(member);
    menu.open();
  }

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={(member) => member.reader.id}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} count={query.data?.length ?? 0}>
            <MemberRow member={item} onPress={() => openMenu(item)} />
          </ListItemFrame>
        )}
        skeleton={<SkeletonList leading="avatar" />}
        empty={null}
      />
      {selectedMember && <MemberMenu {...menu.control} club={club} member={selectedMember} />}
    </>
  );
}
