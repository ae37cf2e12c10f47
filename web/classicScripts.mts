import legacy from '@vitejs/plugin-legacy';
import type { IndexHtmlTransformContext, PluginOption } from 'vite';

/** Vite's own defaults, so nothing is transpiled for older browsers. */
const BROWSERS = ['chrome >= 111', 'edge >= 111', 'firefox >= 114', 'safari >= 16.4'];
const INLINE_STARTER = /data-src="([^"]+)">.*?<\/script>/;

/** With this, SystemJS asks for all of a screen's files at once. */
function importsByFile({ bundle = {} }: IndexHtmlTransformContext) {
  const chunks = Object.values(bundle).filter(file => file.type === 'chunk');
  const onDemand = new Set(chunks.filter(chunk => !chunk.isEntry).map(chunk => chunk.fileName));
  return Object.fromEntries(
    chunks.map(({ fileName, imports }) => [
      `/${fileName}`,
      imports.filter(name => onDemand.has(name)).map(name => `/${name}`),
    ]),
  );
}

/**
 * Chromium compiles a classic script once, as the service worker stores it. It compiles a module
 * again at every open, and each function at its first tap.
 */
export const classicScripts = (): PluginOption => [
  legacy({ renderModernChunks: false, polyfills: false, targets: BROWSERS }),
  {
    name: 'start-classic-scripts',
    apply: 'build',
    enforce: 'post',
    transformIndexHtml: (html, context) => ({
      // The content policy forbids inline scripts, and SystemJS also starts a plain tag's.
      html: html.replace(INLINE_STARTER, 'src="$1"></script>'),
      tags: [
        {
          tag: 'script',
          attrs: { type: 'systemjs-importmap' },
          children: JSON.stringify({ depcache: importsByFile(context) }),
          injectTo: 'head',
        },
      ],
    }),
  },
];
