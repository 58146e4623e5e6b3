import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components';
import { useAccount } from '@/runtime/hooks';

/** Shown only while the server refuses the file. */
export function RejectedUploadNotice({ mediaId }: { mediaId: string }): ReactNode {
  const { t } = useTranslation('media');
  const isRejected = useStore(useAccount().media.rejectedIds, (ids) => ids.includes(mediaId));
  return isRejected && <Banner tone="warning" icon={CloudOff} message={t('rejected')} />;
}
