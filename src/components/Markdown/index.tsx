import { RenderHTML } from '@native-html/render';
import { memo, useMemo } from 'react';
import { size } from '../../theme';
import { BLOCKS } from './blocks';
import { MarkdownContext, type MarkdownOptions } from './context';
import { INLINES } from './inlines';
import { toHtml } from './toHtml';

const RENDERERS = { ...BLOCKS, ...INLINES };
/** The renderers take every style from the theme. */
const NO_STYLE = {};

const Document = memo(function Document({ source }: { source: string }) {
  return (
    <RenderHTML
      source={{ html: toHtml(source) }}
      renderers={RENDERERS}
      baseStyle={NO_STYLE}
      enableUserAgentStyles={false}
      contentWidth={size.reading}
    />
  );
});

/** Raw HTML, outside images and links that are not to the web show as plain words. */
export function Markdown({
  source,
  figures,
  findTerm,
  onTermPress,
}: MarkdownOptions & { source: string }) {
  const options = useMemo(
    () => ({ figures, findTerm, onTermPress }),
    [figures, findTerm, onTermPress],
  );
  return (
    <MarkdownContext value={options}>
      <Document source={source} />
    </MarkdownContext>
  );
}
