import { useTranslation } from 'react-i18next';

export function useReaderName(reader: { displayName: string }): string {
  const { t } = useTranslation();
  return reader.displayName || t('unnamedReader');
}
