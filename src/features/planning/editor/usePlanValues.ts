import { type Control, useFormContext, useWatch } from 'react-hook-form';

import type { PlanValues } from './planForm';

interface PlanFields {
  control: Control<PlanValues>;
  values: PlanValues;
  updateValues(fields: Partial<PlanValues>): void;
}

/** The fields of the surrounding plan form. */
export function usePlanValues(): PlanFields {
  const { control, setValue } = useFormContext<PlanValues>();
  return {
    control,
    values: useWatch({ control }) as PlanValues,
    updateValues(fields) {
      for (const [name, value] of Object.entries(fields)) {
        setValue(name as keyof PlanValues, value, { shouldDirty: true });
      }
    },
  };
}
