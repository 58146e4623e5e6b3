import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Section } from '@/components';
import type { Book } from '@/domain/records';
import { compareText } from '@/domain/text';
import { BookRow } from '@/features/common/BookRow';
import { useLibrary } from '@/runtime/hooks';

const MAX_BOOK_COUNT = 3;

/** Offers a plan for the imported books that are being read, or else for the latest unread ones. */
export function PlanInvitation({ books }: { books: readonly Book[] }): ReactNode {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const plans = useLibrary((data) => data.plans);
  const reading = books.filter((book) => book.status === 'reading' && !book.isPaused);
  const offered = (reading.length > 0 ? reading : books.filter((book) => book.status === 'want'))
    .filter((book) => !plans.get(book.id)?.schedule)
    .sort((left, right) => compareText(right.createdAt, left.createdAt))
    .slice(0, MAX_BOOK_COUNT);

  return (
    offered.length > 0 && (
      <Section title={reading.length > 0 ? t('report.planTitle') : t('report.planWantTitle')}>
        <ListGroup>
          {offered.map((book) => (
            <BookRow
              key={book.id}
              book={book}
              badge={
                <Button
                  isCompact
                  variant="tonal"
                  label={t('report.plan')}
                  aria-label={t('report.planBook', { title: book.title })}
                  onPress={() => navigation.navigate('PlanEditor', { bookId: book.id })}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}
