import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';
import { baseConfig } from '../web/vite.config.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(baseConfig(mode), {
    root: fileURLToPath(new URL('.', import.meta.url)),
    base: '/admin/',
    // One download, for editors at a desk.
    build: { outDir: '../dist/admin', chunkSizeWarningLimit: 2500 },
  }),
);
