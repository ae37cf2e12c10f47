import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, type UserConfig } from 'vite';

const SOURCES = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...SOURCES.map(extension => `.web${extension}`), ...SOURCES, '.json'];

const bundling = {
  // React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' as const },
  // Optional for Gesture Handler, and needed only by the phones' keyboard library.
  external: ['react-native-reanimated', 'react-native-worklets'],
};

/** What any entry needs to run React Native code in a browser. Merge in its `root` and `outDir`. */
export const baseConfig = (mode: string): UserConfig => ({
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { ...bundling, resolve: { extensions } } },
  build: { emptyOutDir: true, rolldownOptions: bundling },
});

export default defineConfig(({ mode }) =>
  mergeConfig(baseConfig(mode), {
    root: fileURLToPath(new URL('.', import.meta.url)),
    build: { outDir: '../dist/web' },
  }),
);
