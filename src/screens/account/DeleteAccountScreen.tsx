import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
} from '@/components';
import { ClubsAtRisk } from '@/features/account/ClubsAtRisk';
import { DeletionSummary } from '@/features/account/DeletionSummary';
import { useClubsAtRisk, useDeleteAccount } from '@/features/account/useAccountDeletion';
import { QueryErrorBanner } from '@/features/common/QueryErrorBanner';
import type { ScreenProps } from '@/screens/ScreenProps';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  const clubs = useClubsAtRisk();
  const deletion = useDeleteAccount();

  return (
    <Screen
      header={<BackHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.action')}
          disabled={!clubs.isSuccess}
          isPending={clubs.isPending || deletion.isPending}
          onPress={() => deletion.mutate(clubs.data ?? [])}
        />
      }
    >
      <ScrollContent>
        {clubs.isError && <QueryErrorBanner query={clubs} />}
        <Banner
          tone="error"
          icon={TriangleAlert}
          title={t('deletion.headline')}
          message={t('deletion.message')}
        />
        {clubs.isSuccess && <ClubsAtRisk clubs={clubs.data} />}
        <DeletionSummary />
        <ListGroup>
          <ListRow
            icon={Download}
            tone="info"
            title={t('deletion.export')}
            subtitle={t('deletion.exportHint')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
