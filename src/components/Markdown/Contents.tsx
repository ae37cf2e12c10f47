import { TNodeChildrenRenderer, type TNode } from '@native-html/render';
import { Text, type TextProps } from '../Text';

/** A node's children. Runs of text are set in the app's own `Text`, and inherit its look. */
export function Contents({ of, ...look }: { of: TNode } & TextProps) {
  return (
    <TNodeChildrenRenderer
      tnode={of}
      renderChild={({ key, childTnode, childElement }) =>
        childTnode.type === 'text' || childTnode.type === 'phrasing' ? (
          <Text key={key} {...look}>
            {childElement}
          </Text>
        ) : (
          childElement
        )
      }
    />
  );
}
