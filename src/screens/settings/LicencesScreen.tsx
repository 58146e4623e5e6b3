import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, ListContent, ListItemFrame, ListRow, Screen, Sheet, Text } from '@/components';
import { useSheet } from '@/features/common/useSheet';

import notices from '../../../assets/notices.json';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const sheet = useSheet();
  const [notice, setNotice] = useState(notices[0]!);
  return (
    <Screen header={<BackHeader title={t('about.licences')} />}>
      <ListContent
        data={notices}
        ListHeaderComponent={<Text color="textMuted">{t('licences.intro')}</Text>}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} count={notices.length}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => {
                setNotice(item);
                sheet.open();
              }}
            />
          </ListItemFrame>
        )}
      />
      <Sheet {...sheet.control} title={notice.name}>
        <Text variant="small" color="textMuted">
          {notice.text || notice.licence}
        </Text>
      </Sheet>
    </Screen>
  );
}
