import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, IconButton, Row, Text, useToast } from '@/components';
import { useServices } from '@/runtime/hooks';
import { createStyles, radii, spacing } from '@/theme';

interface ShareLinkPanelProps {
  /** Null while there is no link. Change it only once the server has confirmed. */
  url: string | null;
  /** Accompanies the link in the system's share sheet. */
  title: string;
  onCreate?(): unknown;
  /** Omitted for a link that the caller cannot revoke. The panel asks before calling it. */
  onRevoke?(): unknown;
  isPending?: boolean;
}

function ActiveLink(props: ShareLinkPanelProps & { url: string }): ReactNode {
  const { url, title, onRevoke, isPending } = props;
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { clipboard, shareSheet } = useServices();
  const showToast = useToast();
  // The confirmation is inline because the panel is usually in a sheet, and sheets do not stack.
  const [isConfirming, setConfirming] = useState(false);

  function copyLink(): void {
    clipboard.copyText(url);
    showToast({ message: t('panel.copied') });
  }

  function shareLink(): void {
    shareSheet
      .shareLink({ url, title })
      .catch(() => showToast({ message: t('panel.shareFailed'), isError: true }));
  }

  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.link}>
        <Text selectable variant="small" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <IconButton icon={Copy} variant="link" label={t('panel.copy')} onPress={copyLink} />
      </Row>
      {isConfirming ? (
        <>
          <Banner tone="warning" icon={Unlink} message={t('panel.revokeWarning')} />
          <Button
            variant="destructive"
            label={t('panel.confirmRevoke')}
            isPending={isPending}
            onPress={() => onRevoke?.()}
          />
          <Button
            variant="secondary"
            label={t('panel.keep')}
            disabled={isPending}
            onPress={() => setConfirming(false)}
          />
        </>
      ) : (
        <>
          <Button icon={Share} label={t('panel.share')} onPress={shareLink} />
          {onRevoke && (
            <Button
              variant="destructive"
              icon={Unlink}
              label={t('panel.revoke')}
              onPress={() => setConfirming(true)}
            />
          )}
        </>
      )}
    </Column>
  );
}

/** Creates, copies, shares and revokes one link. */
export function ShareLinkPanel({ url, ...props }: ShareLinkPanelProps): ReactNode {
  const { t } = useTranslation('sharing');
  if (url !== null) {
    return <ActiveLink key={url} url={url} {...props} />;
  }
  return (
    props.onCreate && (
      <Button
        icon={Link}
        label={t('panel.create')}
        isPending={props.isPending}
        onPress={() => props.onCreate?.()}
      />
    )
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    padding: 2,
    paddingLeft: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  url: { flex: 1 },
}));
