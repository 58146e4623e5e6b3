import type { TFunction } from 'i18next';

import type { Refusal } from '@/domain/import/refusal';

/** Returns the message that names why a file was refused. */
export function describeRefusal(refusal: Refusal, t: TFunction<'import'>): string {
  switch (refusal.code) {
    case 'wrongSource':
      return t('refusals.wrongSource', {
        requested: t(`sources.${refusal.requested}.name`),
        detected: t(`sources.${refusal.detected}.name`),
      });
    case 'notFromSource':
      return t('refusals.notFromSource', {
        requested: t(`sources.${refusal.requested}.name`),
        column: refusal.column,
      });
    case 'ambiguousDates':
      return t('refusals.ambiguousDates', { ...refusal.example });
    case 'tooLarge':
    case 'tooManyRows':
    case 'tooManyHighlights':
      return t(`refusals.${refusal.code}`, { limit: refusal.limit });
    case 'unclosedQuotes':
      return t('refusals.unclosedQuotes', { rowNumber: refusal.rowNumber });
    case 'damagedBackup':
      return t('refusals.damagedBackup', { path: refusal.path });
    default:
      return t(`refusals.${refusal.code}`);
  }
}
