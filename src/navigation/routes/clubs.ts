import { ClubEditorScreen } from '@/screens/clubs/ClubEditorScreen';
import { ClubEventEditorScreen } from '@/screens/clubs/ClubEventEditorScreen';
import { ClubReadEditorScreen } from '@/screens/clubs/ClubReadEditorScreen';
import { ClubScreen, type ClubTab } from '@/screens/clubs/ClubScreen';
import { JoinClubScreen } from '@/screens/clubs/JoinClubScreen';
import { PollEditorScreen } from '@/screens/clubs/PollEditorScreen';
import { PollLinkScreen } from '@/screens/clubs/PollLinkScreen';
import { PollScreen } from '@/screens/clubs/PollScreen';
import { RemovedMembersScreen } from '@/screens/clubs/RemovedMembersScreen';

import type { RouteTable } from '../routeTable';

export interface ClubsParams {
  Club: { clubId: string; tab?: ClubTab };
  ClubEditor: { clubId?: string } | undefined;
  ClubReadEditor: { clubId: string; readId?: string };
  ClubEventEditor: { clubId: string; eventId?: string };
  RemovedMembers: { clubId: string };
  PublicClub: { slug: string };
  ClubInvite: { token: string };
  Poll: { pollId: string };
  PollEditor: { clubId?: string } | undefined;
  PollLink: { token: string };
}

export const clubsRoutes: RouteTable<ClubsParams> = {
  Club: { component: ClubScreen, path: 'clubs/:clubId' },
  ClubEditor: { component: ClubEditorScreen, path: 'club-editor' },
  ClubReadEditor: { component: ClubReadEditorScreen, path: 'clubs/:clubId/read-editor' },
  ClubEventEditor: { component: ClubEventEditorScreen, path: 'clubs/:clubId/event-editor' },
  RemovedMembers: { component: RemovedMembersScreen, path: 'clubs/:clubId/removed-members' },
  PublicClub: { component: JoinClubScreen, path: 'club/:slug' },
  ClubInvite: { component: JoinClubScreen, path: 'invite/:token' },
  Poll: { component: PollScreen, path: 'polls/:pollId' },
  PollEditor: { component: PollEditorScreen, path: 'poll-editor' },
  PollLink: { component: PollLinkScreen, path: 'p/:token' },
};
