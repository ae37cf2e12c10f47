import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { classicScripts } from './classicScripts.mts';
import { zonesOfOurTime } from './zonesOfOurTime.mts';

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

/** The header band of the light theme. */
const BAND = '#FFF176';

const installable = () =>
  VitePWA({
    registerType: 'autoUpdate',
    injectRegister: false,
    manifest: {
      name: 'Celerate',
      short_name: 'Celerate',
      description: 'RBT and BCBA exam prep',
      theme_color: BAND,
      background_color: BAND,
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2,svg,png}'],
      navigateFallbackDenylist: [/^\/(admin|dev|health|\.well-known)\b/],
      clientsClaim: true,
      skipWaiting: true,
    },
  });

export default defineConfig(({ mode }) =>
  mergeConfig(baseConfig(mode), {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [zonesOfOurTime(), classicScripts(), installable()],
    build: { outDir: '../dist/web' },
  }),
);
