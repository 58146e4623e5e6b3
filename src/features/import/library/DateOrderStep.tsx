import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, OptionCard, ScrollContent } from '@/components';
import type { DateOrder } from '@/domain/import/cells/dates';
import type { AmbiguousDate } from '@/domain/import/refusal';
import { useFormat } from '@/i18n/format';

import { ImportFrame } from '../ImportFrame';
import { StepHeading } from '../StepHeading';

const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy'];

interface DateOrderStepProps {
  fileCard: ReactNode;
  example: AmbiguousDate;
  onAnswer(dateOrder: DateOrder): unknown;
}

export function DateOrderStep({ fileCard, example, onAnswer }: DateOrderStepProps): ReactNode {
  const { t } = useTranslation('import');
  const format = useFormat();
  return (
    <ImportFrame>
      <ScrollContent>
        {fileCard}
        <StepHeading
          title={t('dateOrder.heading', { text: example.text })}
          message={t('dateOrder.message', { rowNumber: example.rowNumber })}
        />
        <Column gap="sm" role="radiogroup">
          {DATE_ORDERS.map((order) => (
            <OptionCard
              key={order}
              icon={CalendarDays}
              label={format.formatDate(example[order], 'withYear')}
              description={t(`dateOrder.${order}`)}
              onPress={() => onAnswer(order)}
            />
          ))}
        </Column>
      </ScrollContent>
    </ImportFrame>
  );
}
