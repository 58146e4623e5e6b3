import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components';

const STEPS = [
  { name: 'add', icon: BookPlus },
  { name: 'plan', icon: CalendarCheck },
  { name: 'replan', icon: CalendarSync },
] as const;

export function HowItWorks(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Section title={t('welcome.title')}>
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`welcome.${name}.title`)}
            subtitle={t(`welcome.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
