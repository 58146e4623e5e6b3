import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton, SkeletonBlock } from '@/components';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { radii, sizes } from '@/theme';

import type { LinkTarget } from './linkRequests';
import { ShareLinkPanel } from './ShareLinkPanel';
import { useActiveLinks, useRevokeLink } from './useLinks';
import { useLinkUrl } from './useLinkUrl';

interface OnlineLinkPanelProps extends LinkTarget {
  title: string;
  isCreating: boolean;
  onCreate(): unknown;
  /** Shown under an active link. */
  children?: ReactNode;
}

/** The panel of a card or profile link, whose token only the server holds. */
export function OnlineLinkPanel(props: OnlineLinkPanelProps): ReactNode {
  const { kind, targetId, title, isCreating, onCreate, children } = props;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getLinkUrl = useLinkUrl();
  const links = useActiveLinks();
  const revoke = useRevokeLink({ kind, targetId });

  if (links.isError) {
    const action = { label: t('actions.retry'), onPress: () => links.refetch() };
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        message={getErrorMessage(links.error)}
        action={action}
      />
    );
  }
  if (links.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.button} radius={radii.full} />
      </Skeleton>
    );
  }
  const link = links.data.find((other) => other.kind === kind && other.targetId === targetId);
  return (
    <>
      <ShareLinkPanel
        url={link ? getLinkUrl(kind, link.token) : null}
        title={title}
        isPending={isCreating || revoke.isPending}
        onCreate={onCreate}
        onRevoke={revoke.mutate}
      />
      {link && children}
    </>
  );
}
