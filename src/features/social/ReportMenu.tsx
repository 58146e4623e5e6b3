import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuSheet } from '@/components';
import { useReaderName } from '@/features/common/useReaderName';
import { useSheet } from '@/features/common/useSheet';
import { ReportSheet } from '@/features/moderation/ReportSheet';

import type { Reader } from './queries';
import { useBlockItem } from './useBlockItem';

interface ReportMenuProps {
  reader: Reader;
  /** Makes the report about this review instead of the reader's profile. */
  reviewId?: string;
  onBlocked?(): void;
}

/** The button and menu that report a profile or a review, or block its reader. */
export function ReportMenu({ reader, reviewId, onBlocked }: ReportMenuProps): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const menu = useSheet();
  const reportSheet = useSheet();
  const blockItem = useBlockItem(reader, onBlocked);
  const targetType = reviewId ? 'review' : 'profile';
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={reviewId ? 'quiet' : 'secondary'}
        label={t('common:actions.more')}
        onPress={menu.open}
      />
      <MenuSheet
        {...menu.control}
        title={useReaderName(reader)}
        items={[
          { label: t(`title.${targetType}`), icon: Flag, onPress: reportSheet.open },
          blockItem,
        ]}
      />
      <ReportSheet
        {...reportSheet.control}
        targetType={targetType}
        targetId={reviewId ?? reader.id}
      />
    </>
  );
}
