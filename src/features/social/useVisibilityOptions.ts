import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components';
import type { Visibility } from '@/domain/records';
import { useLibrary } from '@/runtime/hooks';

const VISIBILITIES = ['private', 'followers', 'public'] as const;
export const VISIBILITY_ICONS = { private: Lock, followers: Users, public: Globe };

type VisibilityOption = Option<Visibility> & { description: string; icon: LucideIcon };

export function useVisibilityOptions(): VisibilityOption[] {
  const { t } = useTranslation('social');
  const isProfilePublic = useLibrary(({ profile }) => profile.isPublic);
  return VISIBILITIES.map((value) => ({
    value,
    label: t(`visibility.${value}`),
    icon: VISIBILITY_ICONS[value],
    description:
      value === 'public' && !isProfilePublic
        ? t('visibility.descriptions.publicOnPrivateProfile')
        : t(`visibility.descriptions.${value}`),
  }));
}
