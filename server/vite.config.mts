import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: 'server/main.ts',
    target: 'node20',
    outDir: 'dist/server',
    rolldownOptions: { output: { entryFileNames: '[name].mjs' } },
  },
});
