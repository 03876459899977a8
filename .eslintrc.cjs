// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['src/screens'],
  ['src/components'],
  ['src/stores'],
  ['src/sync', 'src/export'],
  ['src/database', 'src/api'],
  ['src/utils'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports must point to the same or a lower layer.',
  })),
  {
    target: LAYERS.flat(),
    from: 'src/services',
    message: 'Only entry points import services; use the injected object.',
  },
  {target: 'src/services', from: LAYERS.slice(0, -1).flat()},
  {target: 'common', from: ['src', 'server']},
  {target: 'server', from: 'src'},
  {target: 'src', from: 'server'},
  {
    target: ['index.js', 'src', 'common', 'server', 'modules', 'scripts'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code must not import development code.',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  parserOptions: {ecmaVersion: 2022},
  env: {es2022: true, 'shared-node-browser': true},
  ignorePatterns: ['dist/', 'dev/public/', 'public/generated/', '!.*.cjs'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {node: {extensions: ['.js', '.web.js']}},
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
    'no-console': 'error',
  },
  overrides: [
    {
      files: ['*.web.js', 'public/**', 'test/e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: ['*.cjs', '*.config.js', '{bench,dev,scripts,server,test}/**'],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
    {files: ['{bench,dev,scripts}/**'], rules: {'no-console': 'off'}},
  ],
};
