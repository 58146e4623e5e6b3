import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components';
import { useMediaUri } from '@/features/media/useMediaUri';

interface UserAvatarProps {
  user: { displayName: string; avatarMediaId: string | null };
  size?: number;
}

export function UserAvatar({ user, size }: UserAvatarProps): ReactNode {
  const { t } = useTranslation();
  const imageUri = useMediaUri(user.avatarMediaId);
  return <Avatar name={user.displayName || t('unnamedReader')} size={size} imageUri={imageUri} />;
}
