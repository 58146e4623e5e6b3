import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { getPlanStatus, type PlanState } from '@/domain/planning/status';
import type { Book } from '@/domain/records';
import { useLibrary, useToday } from '@/runtime/hooks';
import type { Tone } from '@/theme';

const STATE_TONES: Record<PlanState, Tone> = {
  upcoming: 'info',
  onTrack: 'success',
  ahead: 'success',
  behind: 'warning',
  overdue: 'warning',
  complete: 'success',
};

/** Renders nothing for a book without an active schedule. */
export function PlanStatusBadge({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('planning');
  const plan = useLibrary((data) => data.plans.get(book.id));
  const state = getPlanStatus(book, plan, useToday())?.state;
  return state ? <Badge label={t(`state.${state}`)} tone={STATE_TONES[state]} /> : null;
}
