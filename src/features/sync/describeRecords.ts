import type { TFunction } from 'i18next';

import type { RecordType } from '@/domain/records';
import sync from '@/i18n/en/sync';
import type { StoredRecord } from '@/state/library/storedRecord';

const RECORD_TYPES: RecordType[] = [
  'profile',
  'book',
  'plan',
  'log',
  'annotation',
  'alertOverride',
];

/** "Plan · 2 progress entries". */
export function describeRecords(t: TFunction<'sync'>, records: readonly StoredRecord[]): string {
  return RECORD_TYPES.flatMap((type) => {
    const count = records.filter((stored) => stored.type === type).length;
    return count > 0 ? [t(`records.${type}`, { count })] : [];
  }).join(' · ');
}

/** Returns `key` if `messages` has it. A newer server can send codes that this app lacks. */
function selectKey<Messages extends { other: string }>(
  messages: Messages,
  key: string,
): keyof Messages & string {
  return (Object.keys(messages).includes(key) ? key : 'other') as keyof Messages & string;
}

/** Explains the first of `records`. A book precedes its descendants, which may wait for it. */
export function describeRejection(t: TFunction<'sync'>, records: readonly StoredRecord[]): string {
  const first = records[0]!;
  const { code = '', field } = first.rejection ?? {};
  const fieldKey = selectKey(sync.rejected.fields, field?.split('.')[0] ?? '');
  const reason = t(`rejected.reasons.${selectKey(sync.rejected.reasons, code)}`, {
    field: t(`rejected.fields.${fieldKey}`),
  });
  return t('rejected.reason', { records: describeRecords(t, [first]), reason });
}
