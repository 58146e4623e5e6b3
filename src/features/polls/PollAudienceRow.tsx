import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components';
import { useClub, useClubs } from '@/features/clubs/clubQueries';
import { useSheet } from '@/features/common/useSheet';

interface PollAudienceRowProps {
  /** Null for a standalone poll. */
  clubId: string | null;
  onChange(clubId: string | null): void;
}

/** Chooses between a standalone poll and one in a club that the user runs. */
export function PollAudienceRow({ clubId, onChange }: PollAudienceRowProps): ReactNode {
  const { t } = useTranslation('polls');
  const sheet = useSheet();
  const clubs = useClubs().data?.filter(({ role }) => role === 'admin') ?? [];
  const club = useClub(clubId ?? undefined).data;
  return (
    <>
      <ListRow
        icon={Users}
        title={t('editor.audience')}
        value={clubId === null ? t('editor.anyone') : club?.name}
        onPress={clubs.length > 0 ? sheet.open : undefined}
      />
      <OptionSheet
        {...sheet.control}
        title={t('editor.audience')}
        options={[
          { value: null, label: t('editor.anyone') },
          ...clubs.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={clubId}
        onChange={onChange}
      />
    </>
  );
}
