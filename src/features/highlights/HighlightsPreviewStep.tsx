import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListContent, ListGroup, ListItemFrame, ListRow, OptionSheet } from '@/components';
import type { Target } from '@/domain/highlights/matchBooks';
import type { BookStatus } from '@/domain/records';
import { CountTiles } from '@/features/common/CountTiles';
import { useSheet } from '@/features/common/useSheet';
import { countLabels } from '@/features/import/CountList';
import { FileCard } from '@/features/import/FileCard';
import { PREVIEW_STATUSES, PreviewFrame } from '@/features/import/PreviewFrame';
import { SkipReasons } from '@/features/import/SkipReasons';
import { StepHeading } from '@/features/import/StepHeading';
import { spacing } from '@/theme';

import { ClippedBookRow } from './ClippedBookRow';
import { RematchSheet } from './RematchSheet';
import type { PreviewState } from './useHighlightsImport';

interface HighlightsPreviewStepProps {
  state: PreviewState;
  isUpdating: boolean;
  onChooseFile(): unknown;
  onSetTarget(bookKey: string, target: Target): unknown;
  onSubmit(newBookStatus: BookStatus): unknown;
}

export function HighlightsPreviewStep(props: HighlightsPreviewStepProps): ReactNode {
  const { state, isUpdating, onChooseFile, onSetTarget, onSubmit } = props;
  const { t } = useTranslation(['highlights', 'import']);
  const { books, newCount: count, skippedEntries } = state.preview;
  const rematchSheet = useSheet();
  const statusSheet = useSheet();
  const [editedIndex, setEditedIndex] = useState(0);
  const [newBookStatus, setNewBookStatus] = useState<BookStatus>('want');
  const editedBook = books[editedIndex];
  const noteCount = books
    .flatMap((book) => book.newClippings)
    .filter(({ type }) => type === 'note').length;
  const reasons = skippedEntries.map((entry) => entry.reason);

  const header = (
    <Column gap="lg">
      <FileCard
        title={t('file.title')}
        subtitle={t('file.entries', { name: state.fileName, count: state.parsed.entryCount })}
        onChange={onChooseFile}
      />
      <StepHeading
        title={count > 0 ? t('preview.ready', { count }) : t('import:preview.nothingNew')}
        message={t('preview.hint')}
      />
      <CountTiles
        counts={[
          { label: t('preview.quotes', { count: count - noteCount }), count: count - noteCount },
          { label: t('preview.notes', { count: noteCount }), count: noteCount },
          { label: t('preview.skipped'), count: skippedEntries.length },
        ]}
      />
      {books.some(({ target }) => target.kind === 'create') && (
        <ListGroup>
          <ListRow
            title={t('preview.newBookStatus')}
            value={t(`import:statuses.${newBookStatus}`)}
            onPress={statusSheet.open}
          />
        </ListGroup>
      )}
    </Column>
  );

  return (
    <PreviewFrame
      submitLabel={t('preview.submit', { count })}
      isEmpty={count === 0}
      isUpdating={isUpdating}
      onSubmit={() => onSubmit(newBookStatus)}
    >
      <ListContent
        data={books}
        ListHeaderComponent={header}
        ListFooterComponent={
          <SkipReasons counts={countLabels(reasons, (reason) => t(`reasons.${reason}`))} />
        }
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} count={books.length}>
            <ClippedBookRow
              preview={item}
              onPress={() => {
                setEditedIndex(index);
                rematchSheet.open();
              }}
            />
          </ListItemFrame>
        )}
      />
      {editedBook && (
        <RematchSheet
          {...rematchSheet.control}
          preview={editedBook}
          onChange={(target) => onSetTarget(editedBook.book.key, target)}
        />
      )}
      <OptionSheet
        {...statusSheet.control}
        title={t('preview.newBookStatus')}
        options={PREVIEW_STATUSES.map((value) => ({ value, label: t(`import:statuses.${value}`) }))}
        value={newBookStatus}
        onChange={setNewBookStatus}
      />
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
