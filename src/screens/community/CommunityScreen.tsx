import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderStack, IconButton, Screen, SegmentedControl, TabHeader } from '@/components';
import { ClubList } from '@/features/clubs/ClubList';
import { PollList } from '@/features/polls/PollList';
import { Feed } from '@/features/social/Feed';
import type { TabScreenProps } from '@/screens/ScreenProps';

const SECTIONS = { feed: Feed, clubs: ClubList, polls: PollList };
const SECTION_NAMES = ['feed', 'clubs', 'polls'] as const;

export function CommunityScreen({ route, navigation }: TabScreenProps<'Community'>): ReactNode {
  const { t } = useTranslation();
  const section = SECTION_NAMES.find((name) => name === route.params?.section) ?? 'feed';
  const SectionContent = SECTIONS[section];

  return (
    <Screen
      header={
        <HeaderStack>
          <TabHeader
            caption={t('community.caption')}
            title={t('tabs.community')}
            actions={
              <IconButton
                icon={UserSearch}
                label={t('community.findReaders')}
                onPress={() => navigation.navigate('FindReaders')}
              />
            }
          />
          <SegmentedControl
            options={SECTION_NAMES.map((value) => ({ value, label: t(`community.${value}`) }))}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        </HeaderStack>
      }
    >
      <SectionContent />
    </Screen>
  );
}
