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

interface DocumentProps {
  source: string;
  /** Shows every link as plain words, for text that no editor has read. */
  inertLinks?: boolean;
}

const Document = memo(function Document({ source, inertLinks }: DocumentProps) {
  return (
    <RenderHTML
      source={{ html: toHtml(source, inertLinks) }}
      renderers={RENDERERS}
      baseStyle={NO_STYLE}
      enableUserAgentStyles={false}
      contentWidth={size.reading}
    />
  );
});

/** Raw HTML, outside images and links that are not to the web show as plain words. */
export function Markdown({
  figures,
  findTerm,
  onTermPress,
  ...document
}: MarkdownOptions & DocumentProps) {
  const options = useMemo(
    () => ({ figures, findTerm, onTermPress }),
    [figures, findTerm, onTermPress],
  );
  return (
    <MarkdownContext value={options}>
      <Document {...document} />
    </MarkdownContext>
  );
}
