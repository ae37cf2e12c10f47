import { createContext, memo, useContext, type ComponentType, type ReactNode } from 'react';

/** Like `memo`, but new elements in the props named `slots` redraw only themselves, not the frame. */
export function steadyFrame<Props extends object>(
  slots: (keyof Props & string)[],
  Frame: ComponentType<Props>,
): ComponentType<Props> {
  const Latest = createContext<Partial<Props>>({});
  const Slot = ({ name }: { name: keyof Props }) => useContext(Latest)[name] as ReactNode;
  const placeholders = slots.map(name => [name, <Slot key={name} name={name} />] as const);
  const Steady: ComponentType<Props> = memo(props => <Frame {...props} />);

  return function SteadyFrame(props) {
    const filled = placeholders.filter(([name]) => props[name] && typeof props[name] === 'object');
    return (
      <Latest value={props}>
        <Steady {...props} {...Object.fromEntries(filled)} />
      </Latest>
    );
  };
}
