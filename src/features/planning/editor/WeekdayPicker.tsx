import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Section, Text, Touchable } from '@/components';
import { WEEKEND } from '@/domain/planning/readingDays';
import { useFormat } from '@/i18n/format';
import { createStyles, radii, sizes } from '@/theme';

import { usePlanValues } from './usePlanValues';

export function WeekdayPicker(): ReactNode {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  const format = useFormat();
  const { values, updateValues } = usePlanValues();
  const { excludedWeekdays } = values;
  const areWeekendsOff = WEEKEND.every((weekday) => excludedWeekdays.includes(weekday));

  const setExcludedWeekdays = (weekdays: number[]) =>
    updateValues({ excludedWeekdays: [...new Set(weekdays)].sort() });

  const shortcut = {
    label: t(areWeekendsOff ? 'editor.everyDay' : 'editor.weekendsOff'),
    onPress: () => setExcludedWeekdays(areWeekendsOff ? [] : [...excludedWeekdays, ...WEEKEND]),
  };

  return (
    <Section title={t('editor.readingDays')} action={shortcut}>
      <Row style={styles.week}>
        {format.weekdays.map((weekday) => {
          const isExcluded = excludedWeekdays.includes(weekday);
          const others = excludedWeekdays.filter((other) => other !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={!isExcluded}
              aria-label={format.formatWeekday(weekday, 'long')}
              onPress={() => setExcludedWeekdays(isExcluded ? others : [...others, weekday])}
              style={styles.target}
            >
              <View style={[styles.circle, isExcluded && styles.excludedCircle]}>
                <Text
                  variant="gridLabel"
                  color={isExcluded ? 'textMuted' : 'accent'}
                  style={isExcluded && styles.excludedLabel}
                >
                  {format.formatWeekday(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  week: { marginHorizontal: -3 },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 3, justifyContent: 'center' },
  circle: {
    width: '100%',
    maxWidth: 48,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  excludedCircle: { backgroundColor: colors.surfaceRaised },
  excludedLabel: { textDecorationLine: 'line-through' },
}));
