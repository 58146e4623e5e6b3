import { readFileSync } from 'node:fs';

import { listMatches } from '../../../dev/scripts/native/files';

test('Android opens the same public paths as the server tells iOS to', () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  const views = readFileSync('server/accounts/page_views.py', 'utf8');
  const serverPaths = listMatches(views, /"(\/[\w-]+\/)\*"/g);
  expect(serverPaths).toContain('/sign-in/');
  expect(listMatches(manifest, /pathPrefix="(.+?)"/g)).toEqual(serverPaths);
});
