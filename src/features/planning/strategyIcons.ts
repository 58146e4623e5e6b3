import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Sofa from 'lucide-react-native/icons/sofa';

import type { ReplanStrategy } from '@/domain/planning/replan';

export const STRATEGY_ICONS: Record<ReplanStrategy, LucideIcon> = {
  keepDate: CalendarCheck,
  keepPace: Gauge,
  addWeekdays: Sofa,
};
