import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { Opening } from './Opening';

/** Loads a screen when it is first shown. Under `lazy`, React would hold the fallback for 300 ms. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = <Opening />,
): ComponentType<Props> {
  const useLoaded = create<{ Screen?: ComponentType<Props> }>(() => ({}));
  return function OnDemand(props) {
    const { Screen } = useLoaded();
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!Screen) load().then(file => useLoaded.setState({ Screen: file.default }), setFailure);
    }, [Screen]);
    if (failure) throw failure;
    return Screen ? <Screen {...props} /> : meanwhile;
  };
}
