import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The directories of src/ that each directory may import, besides itself. */
const BASE = ['domain', 'platform', 'theme', 'i18n'];
const FEATURE = [...BASE, 'components', 'state', 'sync', 'api', 'runtime'];
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  i18n: ['domain'],
  platform: ['domain'],
  components: BASE,
  state: BASE,
  api: BASE,
  sync: [...BASE, 'state', 'api'],
  runtime: [...BASE, 'state', 'sync', 'api'],
  features: FEATURE,
  widgets: [...FEATURE, 'features'],
  screens: [...FEATURE, 'features'],
  navigation: [...FEATURE, 'features', 'screens'],
};

function restrictImports(layer) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
  );
  const patterns = [
    { regex: '^\\.\\./\\.\\./(?!.*\\.json$)', message: 'Use the @/ alias.' },
    { regex: '(^|/)dev/', message: 'src/ never imports dev/.' },
    { regex: '^@/platform/native', message: 'Only index.js imports native adapters.' },
    { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import single icons.' },
  ];
  if (forbiddenLayers.length > 0) {
    patterns.push({
      regex: `^@/(${forbiddenLayers.join('|')})(/|$)`,
      message: `src/${layer} may not import this layer.`,
    });
  }
  if (layer === 'domain') {
    patterns.push({ regex: '^(react|@react|zustand|axios)', message: 'src/domain is pure.' });
  }
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'server', '.cache', 'coverage', 'src/api/generated'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,benchmarks}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/]',
          message: 'Colours come from src/theme.',
        },
      ],
    },
  },
  Object.keys(ALLOWED_IMPORTS).map(restrictImports),
);
