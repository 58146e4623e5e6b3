import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

import { PROJECT_DIRECTORY } from '../scripts/python';
import type { StackUrls } from '../signIn';
import { LOOPBACK } from './network';

export const PREVIEW_BASE = '/preview/';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
/** Libraries ship their own web builds under these extensions. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const SKIPPED_PATHS = /\.cache|node_modules.react-dom/;
const WORKLET_SYNTAX =
  /['"]worklet['"]|useAnimated\w+\(|useDerivedValue|Gesture|with(Timing|Spring)/;

/** Reanimated needs Babel's worklets plugin on the web too. Results are cached by content. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const filename = id.split('?')[0]!;
    if (!/\.(js|tsx?)$/.test(filename) || SKIPPED_PATHS.test(id) || !WORKLET_SYNTAX.test(code)) {
      return null;
    }
    const hash = createHash('sha1').update(filename).update(code).digest('hex');
    const cacheFile = path.join(CACHE_DIRECTORY, 'worklets', hash);
    if (!existsSync(cacheFile)) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      mkdirSync(path.dirname(cacheFile), { recursive: true });
      writeFileSync(`${cacheFile}.${process.pid}`, result?.code ?? code);
      renameSync(`${cacheFile}.${process.pid}`, cacheFile);
    }
    return { code: readFileSync(cacheFile, 'utf8'), map: null };
  },
};

/** Serves the preview and proxies everything else, so that the browser sees one origin. */
export function createViteConfiguration(port: number, urls: StackUrls): InlineConfig {
  const moduleTypes = { '.js': 'jsx' } as const;
  const server = {
    host: LOOPBACK,
    port,
    strictPort: true,
    proxy: {
      '^/dev/': urls.standInsUrl,
      [`^(?!${PREVIEW_BASE})`]: { target: urls.serverUrl, ws: true },
    },
  };
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    base: PREVIEW_BASE,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{}' },
    resolve: {
      tsconfigPaths: true,
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      outDir: path.join(CACHE_DIRECTORY, `preview-${port}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'phone.html'].map((page) => path.join(PREVIEW_DIRECTORY, page)),
      },
    },
    server,
    preview: server,
  };
}
