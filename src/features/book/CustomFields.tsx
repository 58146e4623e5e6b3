import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormField, ListGroup, ListRow, Section, Sheet } from '@/components';
import { type CustomField, replaceCustomField } from '@/domain/library/customFields';
import {
  MAX_CUSTOM_FIELD_COUNT,
  MAX_CUSTOM_FIELD_NAME_LENGTH,
  MAX_CUSTOM_FIELD_VALUE_LENGTH,
} from '@/domain/limits';
import type { Book } from '@/domain/records';
import { compareText } from '@/domain/text';
import { useCommit } from '@/features/common/useCommit';
import { useSheet } from '@/features/common/useSheet';

interface CustomFieldFormProps {
  book: Book;
  /** Null for a new field. */
  field: CustomField | null;
  onDone(): void;
}

function CustomFieldForm({ book, field, onDone }: CustomFieldFormProps): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const commit = useCommit();
  const otherNames = Object.keys(book.customFields).filter((name) => name !== field?.name);
  const createText = (requiredMessage: string, limit: number) =>
    z.string().trim().min(1, requiredMessage).max(limit, t('tooLong', { limit }));
  const schema = z.object({
    name: createText(t('fields.nameRequired'), MAX_CUSTOM_FIELD_NAME_LENGTH).refine(
      (name) => !otherNames.includes(name),
      t('fields.nameTaken'),
    ),
    value: createText(t('fields.valueRequired'), MAX_CUSTOM_FIELD_VALUE_LENGTH),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: field ?? { name: '', value: '' },
  });

  async function replaceField(next: CustomField | null): Promise<void> {
    const isSaved = await commit(replaceCustomField(book.id, field?.name ?? null, next), {
      message: t(next ? 'fields.saved' : 'fields.removed'),
      undo: replaceCustomField(book.id, next?.name ?? null, field),
    });
    if (isSaved) {
      onDone();
    }
  }
  const save = handleSubmit((values) => replaceField(values));

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={!field}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('value')}
      />
      <FormField control={control} name="value" label={t('fields.value')} onSubmitEditing={save} />
      <Button label={t('common:actions.save')} onPress={save} />
      {field && (
        <Button
          variant="destructive"
          label={t('fields.remove')}
          onPress={() => replaceField(null)}
        />
      )}
    </>
  );
}

export function CustomFields({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('book');
  const sheet = useSheet();
  const [editedField, setEditedField] = useState<CustomField | null>(null);
  const fields = Object.entries(book.customFields)
    .map(([name, value]) => ({ name, value }))
    .sort((left, right) => compareText(left.name.toLowerCase(), right.name.toLowerCase()));

  function editField(field: CustomField | null): void {
    setEditedField(field);
    sheet.open();
  }

  return (
    <Section title={t('fields.title')}>
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field.name}
            title={field.name}
            value={field.value}
            onPress={() => editField(field)}
          />
        ))}
        {fields.length < MAX_CUSTOM_FIELD_COUNT ? (
          <ListRow
            icon={Plus}
            title={t('fields.add')}
            subtitle={fields.length === 0 ? t('fields.hint') : undefined}
            trailing={null}
            onPress={() => editField(null)}
          />
        ) : (
          <ListRow title={t('fields.limit', { limit: MAX_CUSTOM_FIELD_COUNT })} />
        )}
      </ListGroup>
      <Sheet {...sheet.control} title={t(editedField ? 'fields.edit' : 'fields.add')}>
        <CustomFieldForm book={book} field={editedField} onDone={sheet.close} />
      </Sheet>
    </Section>
  );
}
