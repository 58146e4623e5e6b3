import type { ReactNode } from 'react';

import { Avatar } from '@/components';
import { useMediaUri } from '@/features/media/useMediaUri';

import { useReaderName } from './useReaderName';

interface UserAvatarProps {
  user: { displayName: string; avatarMediaId: string | null };
  size?: number;
  /** For a reader whose profile, and so whose picture, the server would refuse. */
  isImageHidden?: boolean;
}

export function UserAvatar({ user, size, isImageHidden }: UserAvatarProps): ReactNode {
  const imageUri = useMediaUri(isImageHidden ? null : user.avatarMediaId);
  return <Avatar name={useReaderName(user)} size={size} imageUri={imageUri} />;
}
