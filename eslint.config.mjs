import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'
import { hermes, screens, shipped, toRules } from './scripts/lint/restrictions.js'
import textInsideText from './scripts/lint/textInsideText.js'

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/build', '**/dist', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['*.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    name: 'tests',
    files: ['test/**'],
    // Playwright and Vitest read a fixture's needs from its first parameter, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    name: 'typed source',
    files: ['{bench,core,dev,modules,scripts,server,src}/**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'typed with dev',
    files: ['{bench,scripts}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: false, project: 'dev/tsconfig.json' } },
  },
  {
    name: 'React',
    files: ['{dev,src}/**/*.{ts,tsx}'],
    rules: { 'react-hooks/exhaustive-deps': 'error', 'react-hooks/rules-of-hooks': 'error' },
  },
  { name: 'the server', files: ['server/**/*.ts'], rules: toRules(shipped) },
  {
    name: 'runs on Hermes',
    files: ['index.js', '{core,modules}/**/*.ts'],
    rules: toRules(shipped, hermes),
  },
  {
    name: 'the app',
    files: ['src/**/*.{ts,tsx}'],
    plugins: { nabda: { rules: { 'text-inside-text': textInsideText } } },
    rules: {
      ...toRules(shipped, hermes, screens),
      'nabda/text-inside-text': 'error',
      'no-console': 'error',
    },
  },
)
