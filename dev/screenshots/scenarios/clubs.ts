import { createClub, createPoll, createRead, getDate, openApi } from '../../browser/clubs';
import type { Phone } from '../../browser/Phone';
import { DEMO_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

async function openDemoClub(phone: Phone): Promise<void> {
  await phone.signIn(DEMO_EMAIL);
  await phone.openLink('club/slow-classics');
  await phone.waitForText('Reading now');
}

async function pickBook(phone: Phone, title: string): Promise<void> {
  await phone.type('Title, author or ISBN', title);
  await phone.press(new RegExp(`^${title}`));
}

export default {
  async lists(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink('community?section=clubs');
    await phone.waitForText('Slow Classics');
    await capture('clubs-populated');
    await phone.press('Polls', 'tab');
    await phone.waitForText('What do we read next?');
    await capture('polls-populated');
    await phone.press('Open poll: What do we read next?');
    await phone.waitForText('Revoke link');
    await capture('poll-live');
    await phone.press('Back');
    await phone.press('Clubs', 'tab');
    await phone.press(/Lunch Break Mysteries/);
    await phone.waitForText('Read along');
    await capture('club-books-member');
    await phone.press('Polls', 'tab');
    await phone.waitForText('Vote to see the results');
    await capture('club-polls-unvoted');
  },

  async detail(phone, capture) {
    await openDemoClub(phone);
    await capture('club-books');
    await phone.press('Calendar', 'tab');
    await phone.waitForText('Times are in your time zone');
    await capture('club-calendar');
    await phone.press('Members', 'tab');
    await phone.waitForText('Mei Lin');
    await capture('club-members');
    await phone.press('Pace', 'tab');
    await phone.waitForText('Middle half');
    await capture('club-pace');
    await phone.press('North and South', 'checkbox');
    await phone.waitForText('Hidden to protect readers');
    await capture('club-pace-hidden');
    await phone.press('Polls', 'tab');
    await phone.waitForText('Don Quixote');
    await capture('club-polls');
    await phone.press('Open poll: A short one between the big ones?');
    await phone.waitForText('Winner');
    await capture('poll-closed');
  },

  async sheets(phone, capture) {
    await openDemoClub(phone);
    await phone.press('Invite people');
    await capture('club-share');
    await phone.page.keyboard.press('Escape');
    await phone.press('More options');
    await capture('club-menu');
    await phone.press('Removed members');
    await phone.waitForText('No one was removed');
    await capture('club-removed-members-empty');
    await phone.press('Back');
    await phone.press('Members', 'tab');
    await phone.press(/^Tomasz Nowak/);
    await capture('club-member-menu');
  },

  async create(phone, capture) {
    await phone.signIn();
    await phone.openLink('community?section=polls');
    await phone.waitForText('No polls yet');
    await capture('polls-empty');
    await phone.press('Clubs', 'tab');
    await phone.waitForText('Read with other people');
    await capture('clubs-empty');
    await phone.press('New club');
    await phone.press('Create club');
    await capture('club-editor-invalid');
    await phone.type('Name', 'The Thursday Evening Society for Very Long Russian Novels');
    await phone.press('Create club');
    await phone.waitForText('No reads yet');
    await capture('club-books-empty');
    await phone.press('Add a read');
    await phone.press(/^Choose a book/);
    await pickBook(phone, 'Anna Karenina');
    await capture('club-read-editor');
    await phone.press('Add to the club');
    await phone.waitForText('Read added');
    await phone.press('Calendar', 'tab');
    await phone.press('Add an event');
    await phone.type('What’s happening?', 'Tea and Tolstoy');
    await capture('club-event-editor');
  },

  async pollEditor(phone, capture) {
    await phone.signIn();
    await phone.openLink('poll-editor');
    await phone.press('Publish poll');
    await capture('poll-editor-invalid');
    await phone.type('Question', 'What goes on the poster?');
    await phone.press('Book');
    await pickBook(phone, 'Dracula');
    await phone.press('Picture');
    await phone.press('Take a photo');
    await phone.page.getByRole('textbox', { name: 'Option 2' }).waitFor();
    await phone.press('Text');
    await phone.type('Option 3', 'Just the club’s name');
    await capture('poll-editor-populated');
    await phone.press('Publish poll');
    await phone.waitForText('Vote to see the results');
    await capture('poll-mixed-options');
  },

  async join(phone, capture) {
    const adminApi = await openApi(phone.origin);
    const club = await createClub(adminApi);
    const read = await createRead(adminApi, club.id, getDate(20));
    await phone.signIn();
    await phone.openLink('community?section=clubs');
    await phone.press('Join by link');
    await phone.press('Find the club');
    await capture('club-join-by-link-invalid');
    await phone.type('Club or invite link', `${phone.origin}/club/${club.slug}`);
    await phone.press('Find the club');
    await phone.waitForText('On the reading list');
    await capture('club-join');
    await phone.press('Join this club');
    await phone.press('Read along');
    await phone.press('Save plan');
    await phone.waitForText('Open my plan');
    await adminApi.put('/api/v1/clubs/{clubId}/reads/{readId}', {
      path: { clubId: club.id, readId: read.id },
      body: { startDate: read.startDate, endDate: getDate(30) },
    });
    await phone.waitForText('Keep my plan');
    await capture('club-replan-offer');
  },

  async failures(phone, capture) {
    const adminApi = await openApi(phone.origin);
    const poll = await createPoll(adminApi, (await createClub(adminApi)).id);
    await phone.signIn();
    await phone.openLink(`p/${poll.shareToken}`);
    await phone.waitForText('This poll is for a club’s members');
    await capture('poll-members-only');
    await phone.openLink('invite/revoked');
    await phone.waitForText('No longer shared');
    await capture('club-invite-revoked');
    await phone.page.route('**/api/v1/clubs', () => undefined);
    await phone.openLink('community?section=clubs');
    await capture('clubs-loading');
    await phone.page.route('**/api/v1/polls', (route) => route.fulfill({ status: 500 }));
    await phone.press('Polls', 'tab');
    await phone.waitForText('Something went wrong');
    await capture('polls-error');
    await phone.setOnline(false);
    await phone.openLink('club/slow-classics');
    await phone.waitForText('Offline — try again when connected');
    await capture('club-offline');
  },

  async pages(phone, capture) {
    const demoApi = await openApi(phone.origin, DEMO_EMAIL);
    const api = await openApi(phone.origin);
    const path = { clubId: (await createClub(api, false)).id };
    const { inviteToken } = await api.post('/api/v1/clubs/{clubId}/invite', { path });
    const closedPoll = await createPoll(api, null);
    const pollPath = { pollId: closedPoll.id };
    const body = { optionId: closedPoll.options[0]!.id };
    await api.put('/api/v1/polls/{pollId}/vote', { path: pollPath, body });
    await api.post('/api/v1/polls/{pollId}/close', { path: pollPath });
    const [openPoll, clubPoll] = await demoApi
      .get('/api/v1/poll-links')
      .then((links) => [
        links.find(({ title }) => title.includes('holiday')),
        links.find(({ title }) => title.includes('read next')),
      ]);
    const pathsByName = {
      club: 'club/slow-classics',
      invite: `invite/${inviteToken}`,
      'poll-open': `p/${openPoll?.token}`,
      'poll-closed': `p/${closedPoll.shareToken}`,
      'poll-club': `p/${clubPoll?.token}`,
    };
    for (const [name, pagePath] of Object.entries(pathsByName)) {
      await phone.page.goto(`${phone.origin}/${pagePath}`);
      await capture(`page-${name}`);
    }
  },
} satisfies Scenarios;
