import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListGroup, ListRow, RatingInput, Row, Section, Text } from '@/components';
import { updateBook } from '@/domain/changes';
import type { Book } from '@/domain/records';
import { useCommit } from '@/features/common/useCommit';
import { BookVisibilityRow } from '@/features/social/BookVisibilityRow';
import { useFormat } from '@/i18n/format';

import { BookDates } from './BookDates';
import { CustomFields } from './CustomFields';

const TEXT_FIELDS = [
  { field: 'review', icon: MessageSquareText },
  { field: 'notes', icon: StickyNote },
] as const;

function PrivateRating({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('book');
  const format = useFormat();
  const commit = useCommit();
  const setRating = (rating: number | null) => commit(updateBook(book.id, { rating }));
  const clearAction = { label: t('rating.clear'), onPress: () => setRating(null) };
  return (
    <Section title={t('rating.title')} action={book.rating === null ? undefined : clearAction}>
      <Card style={{ paddingVertical: 6 }}>
        <Row wrap justify="space-between">
          <RatingInput rating={book.rating} onChange={setRating} />
          {book.rating !== null && <Text variant="title">{format.formatNumber(book.rating)}</Text>}
        </Row>
      </Card>
    </Section>
  );
}

function Edition({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const formatCount = (count: number | null) =>
    count === null ? null : format.formatNumber(count);
  const rows = [
    { title: t('common:units.pages'), value: formatCount(book.pageCount) ?? t('dates.unknown') },
    { title: t('common:units.chapters'), value: formatCount(book.chapterCount) },
    { title: t('edition.series'), value: book.series },
    { title: t('edition.genre'), value: book.genre },
    { title: t('edition.isbn'), value: book.isbn },
  ];
  const edit = () => navigation.navigate('EditBook', { bookId: book.id });
  return (
    <Section title={t('edition.title')} action={{ label: t('common:actions.edit'), onPress: edit }}>
      <ListGroup>
        {rows.map(({ title, value }) =>
          value ? <ListRow key={title} title={title} value={value} /> : null,
        )}
      </ListGroup>
    </Section>
  );
}

export function BookDetailsTab({ book, onShare }: { book: Book; onShare(): void }): ReactNode {
  const { t } = useTranslation('book');
  const navigation = useNavigation();
  return (
    <>
      <PrivateRating book={book} />
      <ListGroup>
        {TEXT_FIELDS.map(({ field, icon }) => (
          <ListRow
            key={field}
            icon={icon}
            title={t(`${field}.title`)}
            subtitle={book[field].slice(0, 400) || t(`${field}.empty`)}
            onPress={() => navigation.navigate('BookText', { bookId: book.id, field })}
          />
        ))}
      </ListGroup>
      {book.tags.length > 0 && (
        <Section title={t('tags')}>
          <Row wrap gap="sm">
            {book.tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </Row>
        </Section>
      )}
      <CustomFields book={book} />
      <BookDates book={book} />
      <Edition book={book} />
      <Section title={t('sharing')}>
        <ListGroup>
          <BookVisibilityRow book={book} />
          <ListRow
            icon={Link}
            title={t('shareLink')}
            value={t(book.shareToken ? 'linkActive' : 'linkOff')}
            onPress={onShare}
          />
        </ListGroup>
      </Section>
    </>
  );
}
