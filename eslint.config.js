import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const node = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'Only computer/ runs on Node.' };
const native = { regex: '^@?(react|expo)', message: 'Only app/ uses React and Expo.' };
const standIns = {
  regex: '^(\\.\\./)+(test|dev|bench)/',
  message: 'Stand-ins are chosen by a setting, never imported.',
};
const crossing = { regex: '^(\\.\\./)+(app|computer|core)/', message: 'Only @photo-cleaner/core crosses packages.' };
const bareList = {
  regex: '^@shopify/flash-list$',
  importNames: ['FlashList'],
  message: 'A bare FlashList can throw when its data shrinks. Use ui/List.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [standIns, crossing, ...patterns] }],
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.build', '**/.expo', 'app/ios']),
  { files: ['app/**', 'dev/**', 'test/**/*.tsx'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  { files: ['**/*.cjs', 'app/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{core,computer,app}/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['core/src/**'], rules: forbid(node, native) },
  { files: ['computer/src/**'], rules: forbid(native) },
  { files: ['app/src/**', 'app/modules/**'], rules: forbid(node, bareList) },
  { files: ['app/src/ui/List.tsx'], rules: forbid(node) },
]);
