import type { TNode } from '@native-html/render';
import { useContext } from 'react';
import { space, themedStyles } from '../../theme';
import { Divider } from '../Divider';
import { FigureView } from '../FigureView';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Contents } from './Contents';
import { MarkdownContext } from './context';
import { Table } from './Table';

interface BlockProps {
  tnode: TNode;
}

function Flow({ tnode }: BlockProps) {
  const styles = useStyles();
  return (
    <Stack style={tnode.tagName === 'blockquote' && styles.quote}>
      <Contents of={tnode} />
    </Stack>
  );
}

/** The page around the text has the first-level heading. */
function Heading({ tnode }: BlockProps) {
  return <Contents of={tnode} variant="section" heading={2} style={useStyles().heading} />;
}

function Subheading({ tnode }: BlockProps) {
  return <Contents of={tnode} variant="strong" heading={3} />;
}

function List({ tnode }: BlockProps) {
  const styles = useStyles();
  const start = Number(tnode.attributes.start ?? 1);
  return (
    <Stack role="list" gap="sm">
      {tnode.children.map((item, place) => (
        <Row key={place} role="listitem" gap="sm" align="flex-start">
          <Text weight="bold" color="accent" style={styles.marker}>
            {tnode.tagName === 'ol' ? `${start + place}.` : '•'}
          </Text>
          <Stack gap="sm" style={styles.item}>
            <Contents of={item} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function PlacedFigure({ tnode }: BlockProps) {
  const { figures = {} } = useContext(MarkdownContext);
  const { name = '', alt } = tnode.attributes;
  const figure = Object.hasOwn(figures, name) && figures[name];
  return figure ? <FigureView figure={figure} caption={alt} /> : null;
}

export const BLOCKS = {
  body: Flow,
  p: Flow,
  pre: Flow,
  blockquote: Flow,
  h1: Heading,
  h2: Heading,
  h3: Subheading,
  h4: Subheading,
  h5: Subheading,
  h6: Subheading,
  ul: List,
  ol: List,
  hr: Divider,
  img: PlacedFigure,
  table: Table,
};

const useStyles = themedStyles(colors => ({
  heading: { marginTop: space.row },
  quote: { paddingLeft: space.row, borderLeftWidth: 3, borderColor: colors.accentEdge },
  marker: { flexShrink: 0, minWidth: space.row },
  item: { flexShrink: 1 },
}));
