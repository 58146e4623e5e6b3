import accountStrings from './account';
import alertsStrings from './alerts';
import annotationsStrings from './annotations';
import bookStrings from './book';
import calendarStrings from './calendar';
import cardsStrings from './cards';
import catalogStrings from './catalog';
import clubsStrings from './clubs';
import commonStrings from './common';
import exportStrings from './export';
import highlightsStrings from './highlights';
import homeStrings from './home';
import importStrings from './import';
import libraryStrings from './library';
import mediaStrings from './media';
import moderationStrings from './moderation';
import planningStrings from './planning';
import pollsStrings from './polls';
import progressStrings from './progress';
import reviewsStrings from './reviews';
import rouletteStrings from './roulette';
import settingsStrings from './settings';
import sharingStrings from './sharing';
import socialStrings from './social';
import statsStrings from './stats';
import syncStrings from './sync';
import widgetsStrings from './widgets';

export const en = {
  account: accountStrings,
  alerts: alertsStrings,
  annotations: annotationsStrings,
  book: bookStrings,
  calendar: calendarStrings,
  cards: cardsStrings,
  catalog: catalogStrings,
  clubs: clubsStrings,
  common: commonStrings,
  export: exportStrings,
  highlights: highlightsStrings,
  home: homeStrings,
  import: importStrings,
  library: libraryStrings,
  media: mediaStrings,
  moderation: moderationStrings,
  planning: planningStrings,
  polls: pollsStrings,
  progress: progressStrings,
  reviews: reviewsStrings,
  roulette: rouletteStrings,
  settings: settingsStrings,
  sharing: sharingStrings,
  social: socialStrings,
  stats: statsStrings,
  sync: syncStrings,
  widgets: widgetsStrings,
};
