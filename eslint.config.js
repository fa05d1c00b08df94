const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { configs: typescript } = require('typescript-eslint');

/** Each layer of the client imports only from those after it. */
const LAYERS = ['app', 'components', 'context', 'store', 'lib', 'constants'].map(
  (layer) => `./client/${layer}`,
);

const ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: './client', from: './server' },
  { target: './server', from: './client' },
  { target: './domain', from: ['./client', './server'] },
  { target: ['./client', './server', './domain'], from: ['./dev', './test'] },
  { target: './dev', from: './test' },
];

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex: group, message }] }],
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.local', 'client/android', 'client/ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/client/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ZONES }],
      // The compiler checks these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{client,server,domain,dev}/**/*.{ts,tsx}'],
    rules: {
      ...typescript.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['client/**'],
    ignores: ['client/lib/firebase/**'],
    rules: forbid('^@?firebase(/|$)', 'Only client/lib/firebase imports the SDK.'),
  },
  {
    files: ['domain/**'],
    rules: forbid('^(@?firebase|react|expo)', 'The domain is plain TypeScript, for both sides.'),
  },
  {
    files: ['{client,server}/**/*.{ts,tsx}'],
    ignores: ['client/lib/firebase/query.ts', 'server/shared/database.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.name=/^(where|orderBy)$/], [callee.property.name=/^(where|orderBy)$/])',
          message: 'Describe the query in domain/queries, where a test holds it against the indexes.',
        },
      ],
    },
  },
]);
