import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Column, Row, Skeleton, SkeletonBlock, Text } from '@/components';
import { CountTiles } from '@/features/common/CountTiles';
import { useReaderName } from '@/features/common/useReaderName';
import { useMediaUri } from '@/features/media/useMediaUri';
import { useLinkUrl } from '@/features/sharing/useLinkUrl';
import { useAccount } from '@/runtime/hooks';
import { radii, sizes } from '@/theme';

import { FollowButton } from './FollowButton';
import type { ReaderProfile } from './queries';

const AVATAR_SIZE = 76;

function ProfileCounts({ counts }: { counts: NonNullable<ReaderProfile['counts']> }): ReactNode {
  const { t } = useTranslation('social');

  const tiles = [
    { label: t('reader.books'), count: counts.reading + counts.finished + counts.want },
    { label: t('lists.followers'), count: counts.followers },
    { label: t('lists.following'), count: counts.following },
  ];
  return <CountTiles counts={tiles} />;
}

export function ProfileHeader(props: { profile: ReaderProfile; token?: string }): ReactNode {
  const { profile, token } = props;
  const { reader, isPublic, counts } = profile;
  const { t } = useTranslation('social');
  const { userId } = useAccount();
  const getLinkUrl = useLinkUrl();
  const name = useReaderName(reader);
  // A private profile's picture is served only through its link.
  const linkedUri = token && reader.avatarMediaId && `${getLinkUrl('profile', token)}/avatar`;
  const storedUri = useMediaUri(linkedUri ? null : reader.avatarMediaId);

  return (
    <Column gap="lg">
      <Row gap="lg">
        <Avatar name={name} size={AVATAR_SIZE} imageUri={linkedUri || storedUri} />
        <Column fill gap="xs" align="flex-start">
          <Text variant="caption">{t(isPublic ? 'reader.public' : 'reader.private')}</Text>
          <Text variant="title" role="heading" numberOfLines={3}>
            {name}
          </Text>
          {profile.isFollower && <Badge label={t('reader.followsYou')} />}
        </Column>
      </Row>
      {counts && <ProfileCounts counts={counts} />}
      {reader.id !== userId && (
        <FollowButton
          reader={reader}
          followState={profile.followState}
          needsApproval={!isPublic}
          token={token}
        />
      )}
    </Column>
  );
}

export function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.full} />
        <Column fill gap="sm">
          <SkeletonBlock width="40%" height={11} />
          <SkeletonBlock width="70%" height={22} />
        </Column>
      </Row>
      <SkeletonBlock height={74} radius={radii.tile} />
      <SkeletonBlock height={sizes.button} radius={radii.full} />
      <SkeletonBlock height={220} radius={radii.card} />
    </Skeleton>
  );
}
