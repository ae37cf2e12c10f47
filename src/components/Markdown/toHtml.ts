import { escape } from 'es-toolkit';
import { Marked, type MarkedExtension, type TokenizerAndRendererExtension } from 'marked';
import { TERM_LINK } from '../../../core/content/terms';

const LEADING_TERM = new RegExp(`^${TERM_LINK.source}`);
const FIGURE_SCHEME = 'figure:';
const WEB_ADDRESS = /^https?:\/\//i;

const keyTerm: TokenizerAndRendererExtension = {
  name: 'keyTerm',
  level: 'inline',
  start: source => source.indexOf('[['),
  tokenizer(source) {
    const match = LEADING_TERM.exec(source);
    if (!match) return undefined;
    const [raw, shown, name] = match;
    return { type: 'keyTerm', raw, name, shown: shown ?? name };
  },
  renderer: ({ name, shown }) => `<dfn title="${escape(name)}">${escape(shown)}</dfn>`,
};

const DIALECT: MarkedExtension = {
  extensions: [keyTerm],
  // With nothing to recognize it, raw HTML is ordinary text, and is escaped as such.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    image: ({ href, text }) =>
      href.startsWith(FIGURE_SCHEME)
        ? `<img name="${escape(href.slice(FIGURE_SCHEME.length))}" alt="${escape(text)}">`
        : escape(text),
    link({ href, tokens }) {
      const words = this.parser.parseInline(tokens);
      return WEB_ADDRESS.test(href) ? `<a href="${escape(href)}">${words}</a>` : words;
    },
  },
};

const linked = new Marked(DIALECT);
const unlinked = new Marked(DIALECT, {
  renderer: {
    link({ tokens }) {
      return this.parser.parseInline(tokens);
    },
  },
});

export const toHtml = (source: string, inertLinks = false) =>
  (inertLinks ? unlinked : linked).parse(source, { async: false });
