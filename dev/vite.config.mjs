import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { createPdfPlugin } from './pdfPlugin.mjs';
import { createRecognizerFilesPlugin } from './scan/recognizerFilesPlugin.mjs';

const LIBRARY_PATTERN =
  /(reanimated|gesture-handler|bottom-sheet)\/lib\/.*\.js$/;
const SOURCE_PATTERN = /\.tsx?$/;

/** `.web.js` selects the libraries' own browser builds. App source has no such variants. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Memoizes components and hooks, as `babel.config.js` does. It must run before JSX is transformed. */
const reactCompilerPlugin = {
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    filter: { id: /(\.tsx|\/use\w+\.ts)$/ },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['babel-plugin-react-compiler'],
      });
      return { code, map };
    },
  },
};

/** Compiles worklets and redirects the JSX runtime to NativeWind's, as Metro's Babel preset does. */
function createWorkletsPlugin(idPattern) {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: idPattern,
        code: /worklet|reanimated|gesture-handler|"react\/jsx-runtime"/i,
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(
          source.replace('"react/jsx-runtime"', '"nativewind/jsx-runtime"'),
          {
            filename,
            configFile: false,
            sourceMaps: true,
            plugins: [
              ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
            ],
          },
        );
        return { code, map };
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss()] } },
  plugins: [
    reactCompilerPlugin,
    createWorkletsPlugin([SOURCE_PATTERN, LIBRARY_PATTERN]),
    createPdfPlugin(),
    createRecognizerFilesPlugin(process.env.LABELER_MODEL_PATH),
  ],
  server: { warmup: { clientFiles: ['./main.tsx'] } },
  optimizeDeps: {
    // The dependency scan does not follow generated imports or a worker's imports.
    include: [
      'nativewind/jsx-dev-runtime',
      'react/compiler-runtime',
      'idb-keyval',
      'sql.js',
    ],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createWorkletsPlugin(LIBRARY_PATTERN)],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
