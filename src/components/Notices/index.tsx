import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radius, shadow, space, themedStyles } from '../../theme';
import { Announced } from '../Announced';
import { IconDisc } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { NoticeTone } from './notify';

const ICONS = { info: Info, success: Check, warning: CircleAlert, danger: CircleAlert };

/** Mount once, after the navigators. */
export function NoticeHost() {
  return <FlashMessage position="top" animated={!useReducedMotion()} MessageComponent={Notice} />;
}

function Notice({
  message: { message, type },
}: {
  message: { message: string; type: NoticeTone };
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Announced message={message} style={[styles.place, { marginTop: top + space.sm }]}>
      <Touchable onPress={hideMessage} style={styles.notice}>
        <Row>
          <IconDisc icon={ICONS[type]} tone={type} size={36} />
          <Text variant="label">{message}</Text>
        </Row>
      </Touchable>
    </Announced>
  );
}

const useStyles = themedStyles(colors => ({
  place: { alignSelf: 'center', width: '100%', maxWidth: 560, paddingHorizontal: space.md },
  notice: {
    padding: space.sm,
    paddingRight: space.md,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.edge,
  },
}));
