const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** Layers of `src/`, lowest first. A layer imports only from itself and earlier layers. */
const LAYERS = [
  ['domain'],
  ['database', 'services', 'theme'],
  ['components', 'hooks', 'stores'],
  ['screens'],
];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-ml-kit/text-recognition',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-share',
  'react-native-vision-camera',
].map(name => ({ name, message: 'Import it only in src/services/native/.' }));

const BARREL_MODULES = ['date-fns', 'lucide-react-native', 'zod'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro bundles the whole barrel. Import the subpath.',
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const ENVIRONMENT_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'global',
  'globalThis',
  '__DEV__',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(directory => `./src/${directory}`),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'build/', 'ios/', 'vendor/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: TEST_FILES, env: { jest: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      // The rules that React Compiler relies on.
      extends: 'plugin:react-hooks/recommended',
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement[openingElement.name.name!="Typography"] > :matches(JSXText[value=/\\S/], [expression.type="Literal"])',
            message: 'A phone renders strings only inside Typography.',
          },
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS,
          ...ENVIRONMENT_GLOBALS,
        ],
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: BARREL_MODULES },
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: './src',
                from: ['./bench', './dev', './e2e', './test'],
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: NATIVE_ONLY_LIBRARIES,
            patterns: ['**/services/native/**', './native/**'],
          },
        ],
      },
    },
  ],
};
