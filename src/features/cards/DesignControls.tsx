import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, SegmentedControl, Text, Touchable } from '@/components';
import type { Book } from '@/domain/records';
import { createStyles, radii, spacing } from '@/theme';

import type { CardDesign } from './cardDesign';
import { CardText } from './CardText';
import { TEMPLATE_NAMES, TEMPLATES } from './templates';

const SCHEMES = ['light', 'dark'] as const;
const FORMATS = ['square', 'story'] as const;

interface DesignControlsProps {
  book: Book;
  design: CardDesign;
  onChange(design: CardDesign): void;
}

export function DesignControls({ book, design, onChange }: DesignControlsProps): ReactNode {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  return (
    <>
      <Row role="radiogroup" style={styles.templates}>
        {TEMPLATE_NAMES.map((templateName) => {
          const { fontFamily, getColors } = TEMPLATES[templateName];
          const { background, text } = getColors(design.scheme, book);
          const isSelected = templateName === design.templateName;
          return (
            <Touchable
              key={templateName}
              role="radio"
              aria-label={t(`templates.${templateName}`)}
              aria-checked={isSelected}
              onPress={() => onChange({ ...design, templateName })}
              style={styles.template}
            >
              <View style={[styles.outline, isSelected && styles.selectedOutline]}>
                <View style={[styles.swatch, { backgroundColor: background }]}>
                  <CardText color={text} style={[styles.sample, { fontFamily }]}>
                    {t('fontSample')}
                  </CardText>
                </View>
              </View>
              <Text variant="gridLabel" color={isSelected ? 'text' : 'textMuted'} align="center">
                {t(`templates.${templateName}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Row gap="sm">
        <Column fill>
          <SegmentedControl
            options={SCHEMES.map((value) => ({ value, label: t(`schemes.${value}`) }))}
            value={design.scheme}
            onChange={(scheme) => onChange({ ...design, scheme })}
          />
        </Column>
        <Column fill>
          <SegmentedControl
            options={FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
            value={design.format}
            onChange={(format) => onChange({ ...design, format })}
          />
        </Column>
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  templates: { marginHorizontal: -spacing.xs },
  template: { flex: 1, gap: 2 },
  outline: { padding: 2, borderRadius: radii.tile, borderWidth: 2, borderColor: colors.background },
  selectedOutline: { borderColor: colors.accent },
  swatch: {
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile - spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sample: { fontSize: 24 },
}));
