import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type SheetControl, TextField } from '@/components';
import { findClubLink } from '@/domain/clubs/links';

function LinkForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const link = findClubLink(text);

  function openLink(): void {
    setSubmitted(true);
    if (link === null) {
      return;
    }
    onDone();
    if ('slug' in link) {
      navigation.navigate('PublicClub', link);
    } else {
      navigation.navigate('ClubInvite', link);
    }
  }

  return (
    <>
      <TextField
        label={t('join.link')}
        hint={t('join.linkHint')}
        error={isSubmitted && !link ? t('join.invalidLink') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={openLink}
      />
      <Button label={t('join.open')} onPress={openLink} />
    </>
  );
}

export function JoinByLinkSheet(sheet: SheetControl): ReactNode {
  const { t } = useTranslation('clubs');
  return (
    <Sheet {...sheet} title={t('join.title')}>
      <LinkForm onDone={sheet.onClose} />
    </Sheet>
  );
}
