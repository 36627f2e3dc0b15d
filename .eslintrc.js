// Each directory of src/ may import only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'atoms',
  'native',
  'services',
  'api',
  'catalog',
  'models',
  'utils',
  'constants',
].map(name => `./src/${name}`);

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'test-results'],
  settings: {'import/resolver': {typescript: {project: 'tsconfig.json'}}},
  rules: {
    'no-restricted-imports': [
      'error',
      {
        name: 'lucide-react-native',
        message:
          'Metro does not tree-shake: import lucide-react-native/icons/<name>.',
      },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
        'react-native/no-raw-text': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...LAYERS.slice(1).map((target, index) => ({
                target,
                from: LAYERS.slice(0, index + 1),
              })),
              {target: ['./App.tsx', './src'], from: ['./dev', './test']},
              {
                target: [
                  './App.tsx',
                  ...LAYERS.filter(layer => layer !== './src/native'),
                ],
                from: './src/native',
              },
            ],
          },
        ],
      },
    },
    {files: TEST_FILES, env: {jest: true, node: true}},
    {files: ['dev/**', 'e2e/**', 'bench/**'], env: {browser: true, node: true}},
    {files: ['scripts/**'], env: {node: true}},
  ],
};
