import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControl, Text } from '@/components';

import { ShareLinkPanel } from './ShareLinkPanel';
import { useLinkMutation } from './useLinks';
import type { ListedLink } from './useListedLinks';

export function ListedLinkSheet({
  link,
  ...sheet
}: SheetControl & { link: ListedLink }): ReactNode {
  const { t } = useTranslation('sharing');
  const revoke = useLinkMutation(() => link.revoke().then(sheet.onClose), t('revoked'));
  return (
    <Sheet {...sheet} title={t(`links.kinds.${link.kind}`)}>
      <Text color="textMuted" numberOfLines={3}>
        {link.title}
      </Text>
      <ShareLinkPanel
        url={link.url}
        title={link.title}
        isPending={revoke.isPending}
        onRevoke={revoke.mutate}
      />
    </Sheet>
  );
}
