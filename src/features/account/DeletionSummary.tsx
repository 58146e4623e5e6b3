import BookOpen from 'lucide-react-native/icons/book-open';
import Quote from 'lucide-react-native/icons/quote';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components';
import { useLibrary } from '@/runtime/hooks';

export function DeletionSummary(): ReactNode {
  const { t } = useTranslation('account');
  const bookCount = useLibrary((data) => data.books.size);
  return (
    <Section title={t('deletion.deleted')}>
      <ListGroup>
        <ListRow
          icon={BookOpen}
          tone="neutral"
          title={t('deletion.books', { count: bookCount })}
          subtitle={t('deletion.booksHint')}
        />
        <ListRow
          icon={Quote}
          tone="neutral"
          title={t('deletion.annotations')}
          subtitle={t('deletion.annotationsHint')}
        />
        <ListRow
          icon={UserRound}
          tone="neutral"
          title={t('deletion.profile')}
          subtitle={t('deletion.profileHint')}
        />
      </ListGroup>
    </Section>
  );
}
