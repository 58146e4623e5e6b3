import { getCoverDesign, getTitleScale } from '@/components/cover/coverDesign';

import examples from '../../fixtures/coverExamples.json';

// The server's tests check the same examples.
test.each(examples)('the cover of $title equals the one on public pages', (example) => {
  const { palette, motif } = getCoverDesign(example);

  expect(example).toMatchObject({
    background: palette.background,
    motif: motif.name,
    titleScale: getTitleScale(example.title),
  });
});
