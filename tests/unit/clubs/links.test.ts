import { findClubLink } from '@/domain/clubs/links';

test.each([
  ['https://pacemark.example/club/night-owls-1a2b', { slug: 'night-owls-1a2b' }],
  ['pacemark.example/club/night-owls/', { slug: 'night-owls' }],
  ['pacemark://invite/Ab_c-1', { token: 'Ab_c-1' }],
  ['Join us! https://pacemark.example/invite/Ab_c-1?ref=chat. See you', { token: 'Ab_c-1' }],
  ['https://pacemark.example/b/Ab_c-1', null],
  ['', null],
])('findClubLink(%j) is %j', (text, expected) => {
  expect(findClubLink(text)).toEqual(expected);
});
