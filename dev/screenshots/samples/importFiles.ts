/** Sample files for the import screens. */

export const GOODREADS_EXPORT = `Title,Author,ISBN13,My Rating,Number of Pages,Date Read,Exclusive Shelf
Moby-Dick,Herman Melville,,0,635,,to-read
Dracula,Bram Stoker,,4,418,2025/10/31,read
Jane Eyre,Charlotte Brontë,,0,520,,currently-reading
Walden,H. D. Thoreau,,0,,,to-read
The Odyssey,Homer,9.78E+12,5,541,2024/03/09,read
"The Hound of the Baskervilles (Sherlock Holmes, #5)",Arthur Conan Doyle,,4,256,2024/06/18,read
North and South,Elizabeth Gaskell,,0,521,,currently-reading
,Wilkie Collins,,0,672,,to-read
Dracula,Bram Stoker,,0,418,,to-read
Ulysses,James Joyce,,0,730,,did-not-finish
The Moonstone,Wilkie Collins,,0,528,,someday
Persuasion,Jane Austen,,5,249,last spring,read
Walden,H. D. Thoreau,,0,352,,to-read
The Life and Strange Surprizing Adventures of Robinson Crusoe of York Mariner,Daniel Defoe,,3,364,2023/02/14,read
`;

export const BOOKWYRM_EXPORT = 'title,author_text,shelf\nDracula,Bram Stoker,read\n';

export const SPREADSHEET = `Book;Writer;Length;Finished;Thoughts
Emma;Austen, Jane;474;03/04/2025;Funnier than I remembered
Kim;Kipling, Rudyard;366;10/06/2025;
`;

export function generateLargeExport(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => `Volume ${index},Ada Thornton,read`);
  return ['Title,Author,Exclusive Shelf', ...rows].join('\n');
}

export const CLIPPINGS = [
  [
    'Middlemarch (Penguin Classics) (Eliot, George)',
    'Highlight on page 64 | Location 980-982',
    'It is a narrow mind which cannot look at a subject from various points of view.',
  ],
  [
    'Middlemarch (Penguin Classics) (Eliot, George)',
    'Note on page 64 | Location 982',
    'Mr Brooke, of all people.',
  ],
  ['Middlemarch (Penguin Classics) (Eliot, George)', 'Bookmark on page 90 | Location 1400', ''],
  [
    'Meditations (Marcus Aurelius)',
    'Highlight at location 310-311',
    'The best revenge is not to be like your enemy.',
  ],
  [
    'Meditations (Marcus Aurelius)',
    'Highlight at location 702-704',
    'Waste no more time arguing what a good man should be.',
  ],
  [
    'The Souls of Black Folk (Du Bois, W. E. B.)',
    'Highlight at location 88-90',
    '<You have reached the clipping limit for this item>',
  ],
  [
    'The Souls of Black Folk (Du Bois, W. E. B.)',
    'Highlight at location 41-42',
    'How does it feel to be a problem?',
  ],
]
  .map(
    ([title, position, text]) =>
      `${title}\n- Your ${position} | Added on Friday, 1 July 2022 11:28:00\n\n${text}\n==========\n`,
  )
  .join('');
