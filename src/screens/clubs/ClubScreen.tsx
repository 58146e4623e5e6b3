import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackHeader,
  Column,
  IconButton,
  Screen,
  SegmentedControl,
  Text,
  useIsLargeText,
} from '@/components';
import { ClubBooksTab } from '@/features/clubs/ClubBooksTab';
import { ClubCalendarTab } from '@/features/clubs/ClubCalendarTab';
import { ClubMembersTab } from '@/features/clubs/ClubMembersTab';
import { ClubMenu } from '@/features/clubs/ClubMenu';
import { ClubPaceTab } from '@/features/clubs/ClubPaceTab';
import { type Club, useClub, useClubUpdates } from '@/features/clubs/clubQueries';
import { ClubShareSheet } from '@/features/clubs/ClubShareSheet';
import { ClubSkeleton } from '@/features/clubs/ClubSkeleton';
import { useClubText } from '@/features/clubs/useClubText';
import { PendingScreen } from '@/features/common/PendingScreen';
import { useSheet } from '@/features/common/useSheet';
import { PollList } from '@/features/polls/PollList';
import type { ScreenProps } from '@/screens/ScreenProps';
import { spacing } from '@/theme';

const MEMBER_TABS = ['books', 'calendar', 'members', 'polls'] as const;
const ADMIN_TABS = [...MEMBER_TABS, 'pace'] as const;
export type ClubTab = (typeof ADMIN_TABS)[number];

const TAB_CONTENTS = {
  books: ClubBooksTab,
  calendar: ClubCalendarTab,
  members: ClubMembersTab,
  polls: PollList,
  pace: ClubPaceTab,
};
const EDITORS = {
  books: { route: 'ClubReadEditor', label: 'reads.add' },
  calendar: { route: 'ClubEventEditor', label: 'eventEditor.newTitle' },
  members: null,
  polls: { route: 'PollEditor', label: 'polls:create' },
  pace: null,
} as const;

/** A longer name takes the smaller title, so that the header leaves room for the tabs. */
const MAX_DISPLAY_NAME_LENGTH = 22;

function ClubDetail({ club, initialTab }: { club: Club; initialTab?: ClubTab }): ReactNode {
  const { t } = useTranslation(['clubs', 'polls']);
  const navigation = useNavigation();
  const text = useClubText();
  const shareSheet = useSheet();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const isAdmin = club.role === 'admin';
  const tabs: readonly ClubTab[] = isAdmin ? ADMIN_TABS : MEMBER_TABS;
  const tab = tabs.find((name) => name === selectedTab) ?? 'books';
  const TabContent = TAB_CONTENTS[tab];
  const editor = isAdmin ? EDITORS[tab] : null;
  const isNameCompact = useIsLargeText() || club.name.length > MAX_DISPLAY_NAME_LENGTH;

  const actions = (
    <>
      {editor && (
        <IconButton
          icon={Plus}
          variant="tonal"
          label={t(editor.label)}
          onPress={() => navigation.navigate(editor.route, { clubId: club.id })}
        />
      )}
      {(isAdmin || club.isPublic) && (
        <IconButton icon={Share} label={t('share.title')} onPress={shareSheet.open} />
      )}
      <ClubMenu club={club} onLastAdminError={() => setSelectedTab('members')} />
    </>
  );
  const header = (
    <Column gap="xs" style={styles.header}>
      <BackHeader actions={actions} />
      <Text variant="caption" numberOfLines={1}>
        {text.formatCaption(club)}
      </Text>
      <Text
        variant={isNameCompact ? 'title' : 'display'}
        role="heading"
        numberOfLines={2}
        style={styles.name}
      >
        {club.name}
      </Text>
      <SegmentedControl
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setSelectedTab}
      />
    </Column>
  );
  return (
    <Screen header={header}>
      <TabContent club={club} />
      <ClubShareSheet {...shareSheet.control} club={club} />
    </Screen>
  );
}

export function ClubScreen({ route }: ScreenProps<'Club'>): ReactNode {
  const { clubId, tab } = route.params;
  const query = useClub(clubId);
  useClubUpdates(clubId);

  return query.isSuccess ? (
    <ClubDetail club={query.data} initialTab={tab} />
  ) : (
    <PendingScreen query={query} skeleton={<ClubSkeleton />} />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  name: { marginBottom: spacing.sm },
});
