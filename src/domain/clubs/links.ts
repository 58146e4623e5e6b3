const CLUB_LINK = /\/(club|invite)\/([\w-]+)/;

export type ClubLink = { slug: string } | { token: string };

/** Finds a club's web or app link in pasted text, which may be the whole message. */
export function findClubLink(text: string): ClubLink | null {
  const [, kind, value] = CLUB_LINK.exec(text) ?? [];
  if (value === undefined) {
    return null;
  }
  return kind === 'club' ? { slug: value } : { token: value };
}
