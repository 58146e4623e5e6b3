import type { ComponentType } from 'react';

import { getCoverDesign } from '@/components';
import type { Book } from '@/domain/records';
import { type ColorScheme, fonts } from '@/theme';
import {
  type CardColors,
  getCoverCardColors,
  marginCardColors,
  paperCardColors,
  posterCardColors,
} from '@/theme/cards';

import type { TemplateName, TemplateProps } from '@/features/cards/cardDesign';
import { CoverTemplate } from './CoverTemplate';
import { MarginTemplate } from './MarginTemplate';
import { PaperTemplate } from './PaperTemplate';
import { PosterTemplate } from './PosterTemplate';

interface Template {
  Layout: ComponentType<TemplateProps>;
  /** Shown on the template's swatch. */
  fontFamily: string;
  getColors(scheme: ColorScheme, book: Book): CardColors;
}

export const TEMPLATES: Record<TemplateName, Template> = {
  cover: {
    Layout: CoverTemplate,
    fontFamily: fonts.serifSemibold,
    getColors: (scheme, book) => getCoverCardColors(getCoverDesign(book).palette, scheme),
  },
  paper: {
    Layout: PaperTemplate,
    fontFamily: fonts.serif,
    getColors: (scheme) => paperCardColors[scheme],
  },
  poster: {
    Layout: PosterTemplate,
    fontFamily: fonts.display,
    getColors: (scheme) => posterCardColors[scheme],
  },
  margin: {
    Layout: MarginTemplate,
    fontFamily: fonts.medium,
    getColors: (scheme) => marginCardColors[scheme],
  },
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[];
