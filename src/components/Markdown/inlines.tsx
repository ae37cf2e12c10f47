import { TNodeChildrenRenderer, type TNode } from '@native-html/render';
import { noop } from 'es-toolkit';
import { useContext } from 'react';
import { Linking, Platform, Text, type TextProps } from 'react-native';
import { fonts, space, themedStyles } from '../../theme';
import { MarkdownContext } from './context';
import { pressOnEnter } from './pressOnEnter';

interface InlineProps {
  tnode: TNode;
}

interface SpanProps extends InlineProps, TextProps {
  look?: keyof ReturnType<typeof useStyles>;
}

/** React Native's bare `Text`, so that the size and color come from the block around it. */
function Span({ tnode, look, ...rest }: SpanProps) {
  const styles = useStyles();
  return (
    <Text style={look && styles[look]} {...rest}>
      {tnode.type === 'text' ? tnode.data : <TNodeChildrenRenderer tnode={tnode} />}
    </Text>
  );
}

const asLink = (onPress: () => void) =>
  ({ role: 'link', onPress, ...pressOnEnter(onPress) }) as const;

function KeyTerm({ tnode }: InlineProps) {
  const { findTerm, onTermPress } = useContext(MarkdownContext);
  const term = findTerm?.(tnode.attributes.title ?? '');
  if (!term) return <Span tnode={tnode} />;
  return <Span tnode={tnode} look="term" {...(onTermPress && asLink(() => onTermPress(term)))} />;
}

function WebLink({ tnode }: InlineProps) {
  const open = () => Linking.openURL(tnode.attributes.href ?? '').catch(noop);
  return <Span tnode={tnode} look="link" {...asLink(open)} />;
}

export const INLINES = {
  dfn: KeyTerm,
  a: WebLink,
  strong: ({ tnode }: InlineProps) => <Span tnode={tnode} look="strong" />,
  em: ({ tnode }: InlineProps) => <Span tnode={tnode} look="stressed" />,
  del: ({ tnode }: InlineProps) => <Span tnode={tnode} look="struck" />,
};

const useStyles = themedStyles(colors => ({
  strong: { fontFamily: fonts.semiBold },
  // No italic face ships, and only a browser slants one by itself.
  stressed: Platform.OS === 'web' ? { fontStyle: 'italic' } : { fontFamily: fonts.medium },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.info, textDecorationLine: 'underline' },
  term: {
    fontFamily: fonts.semiBold,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accentEdge,
    ...Platform.select({ web: { textUnderlineOffset: space.xs } }),
  },
}));
