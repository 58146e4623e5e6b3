import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ScrollContent, SegmentedControl } from '@/components';

import { ProfileHeader } from './ProfileHeader';
import { ProfileReviews } from './ProfileReviews';
import { ProfileShelf } from './ProfileShelf';
import type { Audience, ReaderProfile } from './queries';

const SHELVES = ['reading', 'finished', 'want'] as const;
const TABS = [...SHELVES, 'reviews'] as const;

interface ProfileViewProps {
  profile: ReaderProfile;
  /** The link that led here. */
  token?: string;
  /** Set in the preview of one's own profile. */
  audience?: Audience;
}

export function ProfileView({ profile, token, audience }: ProfileViewProps): ReactNode {
  const { t } = useTranslation('social');
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>();
  const { counts } = profile;

  if (counts === null) {
    return (
      <ScrollContent>
        <ProfileHeader profile={profile} token={token} />
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('reader.closedTitle')}
          message={t(audience ? 'reader.ownClosedMessage' : 'reader.closedMessage')}
        />
      </ScrollContent>
    );
  }
  const tab = chosenTab ?? SHELVES.find((status) => counts[status] > 0) ?? 'reading';
  const scope = { userId: profile.reader.id, audience };
  const header = (
    <Column gap="lg">
      <ProfileHeader profile={profile} token={token} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`reader.tabs.${value}`) }))}
        value={tab}
        onChange={setChosenTab}
      />
    </Column>
  );
  return tab === 'reviews' ? (
    <ProfileReviews scope={scope} header={header} />
  ) : (
    <ProfileShelf scope={scope} status={tab} header={header} />
  );
}
