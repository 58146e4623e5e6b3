import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/createApiClient';
import { BackHeader, Button, IconButton, Screen, ScrollContent } from '@/components';
import type { ClubLink } from '@/domain/clubs/links';
import { ClubPreview } from '@/features/clubs/ClubPreview';
import { CLUBS_KEY, type ClubSummary } from '@/features/clubs/clubQueries';
import { ClubSkeleton } from '@/features/clubs/ClubSkeleton';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { PendingScreen } from '@/features/common/PendingScreen';
import { useSheet } from '@/features/common/useSheet';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { useApi } from '@/runtime/hooks';

function sendLinkRequest(
  api: ApiClient,
  method: 'get' | 'post',
  link: ClubLink,
): Promise<ClubSummary> {
  if ('slug' in link) {
    const route = '/api/v1/public-clubs/{slug}';
    return method === 'get' ? api.get(route, { path: link }) : api.post(route, { path: link });
  }
  const route = '/api/v1/club-invites/{token}';
  return method === 'get' ? api.get(route, { path: link }) : api.post(route, { path: link });
}

/** Opens a public club's link or an invite. A member goes straight on to the club. */
export function JoinClubScreen({ route }: { route: { params: ClubLink } }): ReactNode {
  const link = route.params;
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const api = useApi();
  const reportSheet = useSheet();
  const query = useQuery({
    queryKey: [CLUBS_KEY, 'link', link],
    queryFn: () => sendLinkRequest(api, 'get', link),
    // The link can be revoked between visits, so its answer is never reused.
    gcTime: 0,
  });
  const club = query.isSuccess ? query.data : undefined;
  const join = useClubMutation(() => sendLinkRequest(api, 'post', link), {
    message: club && t('join.joined', { name: club.name }),
  });

  const joinedClubId = club?.role ? club.id : null;
  useEffect(() => {
    if (joinedClubId !== null) {
      navigation.dispatch(StackActions.replace('Club', { clubId: joinedClubId }));
    }
  }, [navigation, joinedClubId]);

  if (!club || joinedClubId !== null) {
    return (
      <PendingScreen query={query} skeleton={<ClubSkeleton />} notFoundState={<NotSharedState />} />
    );
  }
  const reportButton = club.isPublic && (
    <IconButton icon={Flag} label={t('menu.report')} onPress={reportSheet.open} />
  );
  return (
    <Screen
      header={
        <BackHeader
          title={t('token' in link ? 'join.invited' : 'join.title')}
          actions={reportButton}
        />
      }
      footer={
        <Button
          label={t('join.confirm')}
          isPending={join.isPending}
          onPress={() => join.mutate()}
        />
      }
    >
      <ScrollContent>
        <ClubPreview club={club} />
      </ScrollContent>
      <ReportSheet {...reportSheet.control} targetType="club" targetId={club.id} />
    </Screen>
  );
}
