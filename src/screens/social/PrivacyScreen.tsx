import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Column,
  ListGroup,
  ListRow,
  OptionCard,
  Screen,
  ScrollContent,
  Section,
  SwitchRow,
  Text,
} from '@/components';
import { updateProfile } from '@/domain/changes';
import { useCommit } from '@/features/common/useCommit';
import { ProfileLinkCard } from '@/features/sharing/ProfileLinkCard';
import { useIsPending } from '@/features/social/syncState';
import { useNamePrompt } from '@/features/social/useNamePrompt';
import { useVisibilityOptions } from '@/features/social/useVisibilityOptions';
import { useLibrary } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation('social');
  const commit = useCommit();
  const profile = useLibrary((data) => data.profile);
  const isPending = useIsPending('profile', profile.id, 'isPublic');
  const options = useVisibilityOptions();
  const { requireName, nameSheet } = useNamePrompt();
  const setPublic = (isPublic: boolean) => commit(updateProfile({ isPublic }));

  return (
    <Screen header={<BackHeader title={t('privacy.title')} />}>
      <ScrollContent>
        <Section
          title={t('privacy.profile')}
          action={isPending ? { label: t('pending') } : undefined}
        >
          <ListGroup>
            <SwitchRow
              icon={isPending ? Clock : Globe}
              tone={isPending ? 'warning' : 'accent'}
              title={t('privacy.publicProfile')}
              subtitle={t(profile.isPublic ? 'privacy.isPublic' : 'privacy.isPrivate')}
              isOn={profile.isPublic}
              onChange={(isOn) => (isOn ? requireName(() => setPublic(true)) : setPublic(false))}
            />
            <ListRow
              icon={Eye}
              title={t('privacy.preview')}
              onPress={() => navigation.navigate('ProfilePreview')}
            />
          </ListGroup>
        </Section>
        <Section title={t('privacy.linkTitle')}>
          <ProfileLinkCard />
        </Section>
        <Section title={t('privacy.defaultTitle')}>
          <Column gap="sm" role="radiogroup">
            {options.map(({ value, ...option }) => (
              <OptionCard
                key={value}
                {...option}
                isSelected={value === profile.defaultVisibility}
                onPress={() => commit(updateProfile({ defaultVisibility: value }))}
              />
            ))}
          </Column>
          <Text variant="small" color="textMuted">
            {t('privacy.defaultNote')}
          </Text>
        </Section>
      </ScrollContent>
      {nameSheet}
    </Screen>
  );
}
