import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

import type { Wording } from './formSchemas';

export function useWording(): Wording {
  const { t } = useTranslation('progress');
  const format = useFormat();
  return useMemo(() => ({ t, format }), [t, format]);
}
