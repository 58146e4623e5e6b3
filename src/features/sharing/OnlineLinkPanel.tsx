import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components';
import { QueryErrorBanner } from '@/features/common/QueryErrorBanner';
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
  const getLinkUrl = useLinkUrl();
  const links = useActiveLinks();
  const revoke = useRevokeLink({ kind, targetId });

  if (links.isError) {
    return <QueryErrorBanner query={links} />;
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
