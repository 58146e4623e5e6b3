import { putRecord, removeRecord } from '@/domain/changes';
import type { Annotation } from '@/domain/records';

import type { Phone } from '../../browser/Phone';
import { DEMO_EMAIL, EMPTY_EMAIL } from '../../signIn';
import type { Scenario, Scenarios } from '../scenario';

const ANNOTATION_ID = '00000000-0000-4000-8000-0000000000a1';
const SHARED_TEXT = 'I would always rather be happy than dignified.';
const CARD_TEXTS = {
  short: 'Simplify, simplify.',
  medium: 'What do we live for, if it is not to make life less difficult to each other?',
  long:
    'Her finely-touched spirit had still its fine issues, though they were not widely visible. ' +
    'Her full nature, like that river of which Cyrus broke the strength, spent itself in ' +
    'channels which had no great name on the earth. But the effect of her being on those around ' +
    'her was incalculably diffusive: for the growing good of the world is partly dependent on ' +
    'unhistoric acts; and that things are not so ill with you and me as they might have been, is ' +
    'half owing to the number who lived faithfully a hidden life, and rest in unvisited tombs.',
  cjk: '吾輩は猫である。名前はまだ無い。どこで生れたかとんと見当がつかぬ。何でも薄暗いじめじめした所でニャーニャー泣いていた事だけは記憶している。',
};

async function openDemoOffline(phone: Phone): Promise<string> {
  await phone.signIn(DEMO_EMAIL);
  await phone.setOnline(false);
  return (await phone.findBook('Middlemarch')).id;
}

async function addAnnotation(phone: Phone, fields: Partial<Annotation>): Promise<void> {
  await phone.commit([
    putRecord('annotation', {
      id: ANNOTATION_ID,
      bookId: await openDemoOffline(phone),
      type: 'quote',
      text: '',
      page: 412,
      location: null,
      imageMediaId: null,
      audioMediaId: null,
      audioDurationMs: null,
      isFavorite: false,
      source: 'typed',
      createdAt: new Date().toISOString(),
      ...fields,
    }),
  ]);
}

/** Shows every template as a dark square and as a light story. */
function createCardScenario(length: keyof typeof CARD_TEXTS): Scenario {
  return async (phone, capture) => {
    await addAnnotation(phone, { text: CARD_TEXTS[length] });
    await phone.openLink(`annotations/${ANNOTATION_ID}/card`);
    for (const [format, scheme] of Object.entries({ Square: 'Dark', Story: 'Light' })) {
      await phone.press(format, 'tab');
      await phone.press(scheme, 'tab');
      for (const template of ['Cover', 'Paper', 'Poster', 'Margin']) {
        await phone.press(template, 'radio');
        await capture(`card-${length}-${format}-${template}`.toLowerCase());
      }
    }
  };
}

export default {
  async list(phone, capture) {
    const bookId = await openDemoOffline(phone);
    await phone.openLink(`books/${bookId}?tab=annotations`);
    await capture('book-annotations');
    await phone.openLink('annotations');
    await capture('annotations-list');
    await phone.press('More options');
    await capture('annotations-menu');
    await phone.press('Copy text');
    await phone.press('Favourites', 'checkbox');
    await phone.type('Search annotations', 'bronte');
    await capture('annotations-filtered');
    await phone.type('Search annotations', 'whale');
    await capture('annotations-no-match');
  },
  async quoteOfTheDay(phone, capture) {
    await openDemoOffline(phone);
    await phone.getText('Quote of the day').evaluate((element) => element.scrollIntoView());
    await capture('home-quote');
    const annotationIds = await phone.page.evaluate(async () => {
      const account = await window.pacemark.runtime.session.restore();
      return [...account!.library.store.getState().annotations.keys()];
    });
    await phone.commit(annotationIds.map((id) => removeRecord('annotation', id)));
    await capture('home-quote-empty');
    await phone.openLink(`books/${(await phone.findBook('Walden')).id}?tab=annotations`);
    await capture('book-annotations-empty');
  },
  async empty(phone, capture) {
    await phone.signIn(EMPTY_EMAIL);
    await phone.openLink('annotations');
    await capture('annotations-empty');
    await phone.openLink(`annotations/${ANNOTATION_ID}/card`);
    await capture('card-removed');
  },
  async editor(phone, capture) {
    await phone.openLink(`annotations/editor?bookId=${await openDemoOffline(phone)}`);
    await capture('annotation-editor-empty');
    await phone.type('Page', '0');
    await phone.press('Save');
    await capture('annotation-editor-invalid');
    await phone.type('Page', '838');
    await phone.press('Add photo');
    await capture('annotation-editor-photo-source');
    await phone.press('Take a photo');
    await phone.type(
      'Text',
      'The growing good of the world is partly dependent on unhistoric acts',
    );
    await phone.press('Record');
    await phone.waitForText(/^0:0[3-9]$/);
    await capture('annotation-editor-recording');
    await phone.press('Stop recording');
    await phone.press('Zoom in');
    await phone.press('Favourite', 'checkbox');
    await capture('annotation-editor-media');
    await phone.press('Save');
    await phone.waitForText('Quote saved');
    await phone.openLink('annotations');
    await capture('annotations-media');
  },
  async denied(phone, capture) {
    await phone.openLink(`annotations/editor?bookId=${await openDemoOffline(phone)}`);
    await phone.page.evaluate(() => {
      const { statuses } = window.pacemark.services.permissions;
      statuses.camera = statuses.microphone = 'denied';
    });
    await phone.press('Record');
    await capture('annotation-editor-microphone-denied');
    await phone.press('Add photo');
    await phone.press('Take a photo');
    await phone.waitForText('Camera access is off');
    await capture('annotation-editor-camera-denied');
  },
  async missingMedia(phone, capture) {
    const media = { imageMediaId: crypto.randomUUID(), audioMediaId: crypto.randomUUID() };
    await addAnnotation(phone, { type: 'note', audioDurationMs: 42_000, ...media });
    await phone.openLink(`annotations/editor?annotationId=${ANNOTATION_ID}`);
    await capture('annotation-editor-media-missing');
    await phone.openLink(`annotations/${ANNOTATION_ID}/card`);
    await capture('card-no-text');
  },
  async sharedText(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink(`share?text=${encodeURIComponent(SHARED_TEXT)}`);
    await capture('annotation-editor-shared');
    await phone.page.reload();
    await phone.waitForText('Quote of the day');
    await phone.openLink('annotations');
    await capture('annotations-draft');
    await phone.press('Continue');
    await phone.press(/^Jane Eyre/);
    await capture('annotation-editor-restored');
  },
  async cardTruncated(phone, capture) {
    await addAnnotation(phone, { type: 'theory', text: `${CARD_TEXTS.long} `.repeat(5) });
    await phone.openLink(`annotations/${ANNOTATION_ID}/card`);
    await capture('card-truncated');
  },
  cardShort: createCardScenario('short'),
  cardMedium: createCardScenario('medium'),
  cardLong: createCardScenario('long'),
  cardCjk: createCardScenario('cjk'),
} satisfies Scenarios;
