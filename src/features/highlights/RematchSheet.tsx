import BookPlus from 'lucide-react-native/icons/book-plus';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, OptionCard, Section, type SheetControl } from '@/components';
import type { Target } from '@/domain/highlights/matchBooks';
import type { BookPreview } from '@/domain/highlights/previewHighlights';
import { BookPickerSheet } from '@/features/common/BookPickerSheet';

const CHOICES = [
  { kind: 'create', icon: BookPlus },
  { kind: 'skip', icon: CircleSlash },
] as const;

interface RematchSheetProps extends SheetControl {
  preview: BookPreview;
  onChange(target: Target): unknown;
}

export function RematchSheet({ preview, onChange, ...sheet }: RematchSheetProps): ReactNode {
  const { t } = useTranslation('highlights');
  return (
    <BookPickerSheet
      {...sheet}
      title={preview.book.title}
      onPick={(book) => onChange({ kind: 'existing', bookId: book.id })}
    >
      <Column gap="sm" role="radiogroup">
        {CHOICES.map(({ kind, icon }) => (
          <OptionCard
            key={kind}
            icon={icon}
            label={t(`rematch.${kind}`)}
            isSelected={preview.target.kind === kind}
            onPress={() => {
              onChange({ kind });
              sheet.onClose();
            }}
          />
        ))}
      </Column>
      <Section title={t('rematch.existing')} />
    </BookPickerSheet>
  );
}
