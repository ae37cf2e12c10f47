import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollToContext } from '../../../components/Page/PageScroll';

/** As it appears, it brings the top of its parent into sight, so a long reply is read from its start. */
export function ScrollHere() {
  const scrollTo = useContext(ScrollToContext);
  const spot = useRef<View>(null);
  useEffect(() => {
    if (spot.current) scrollTo?.(spot.current);
  }, [scrollTo]);
  return <View ref={spot} collapsable={false} style={styles.spot} />;
}

const styles = StyleSheet.create({ spot: { position: 'absolute', top: 0 } });
