import type { PropsWithChildren } from 'react';
import {
  Animated,
  Modal,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { noteTap } from '../../hooks/tapGuard';
import { useEntrance } from '../../hooks/useEntrance';
import { shadow, space, themedStyles } from '../../theme';
import { KeyboardAvoider } from '../Keyboard';

export interface Dismissible extends PropsWithChildren {
  visible: boolean;
  /** Called for Escape, Android's Back and a tap outside. */
  onClose: () => void;
}

interface OverlayProps extends Dismissible, Pick<ViewProps, 'style'> {
  label: string;
  place: 'center' | 'bottom' | 'left';
}

const TRAVEL = { center: 16, bottom: 320, left: -280 };

/** The scrim and panel under dialogs, sheets and the drawer. It holds the focus while open. */
export function Overlay({ visible, label, ...panel }: OverlayProps) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={panel.onClose}
    >
      <Panel {...panel} />
    </Modal>
  );
}

function Panel({ place, onClose, style, children }: Omit<OverlayProps, 'visible' | 'label'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const entrance = useEntrance();
  const offset = entrance.interpolate({ inputRange: [0, 1], outputRange: [TRAVEL[place], 0] });
  const transform = [place === 'left' ? { translateX: offset } : { translateY: offset }];

  const tapOutside = (event: GestureResponderEvent) => {
    // Or a browser would click whatever the scrim had covered.
    event.preventDefault();
    if (noteTap(event) === 'fresh') onClose();
  };

  return (
    <KeyboardAvoider style={styles.fill}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={tapOutside}
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: entrance }]}
      />
      <View style={[styles.stage, styles[place], place !== 'left' && { marginTop: top }]}>
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, style, { transform }]}>
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  bottom: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: space.lg },
  left: { flexDirection: 'row' },
  panel: { width: '100%', flexShrink: 1, backgroundColor: colors.card, boxShadow: shadow.floating },
}));
