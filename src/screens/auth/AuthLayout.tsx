import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconDisc } from '../../components/Icon';
import { KeyboardScroll } from '../../components/Keyboard';
import { Logo } from '../../components/Logo';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { brand, radius, shadow, space, themedStyles, useLayout, useTheme } from '../../theme';
import { SCENE_RATIO, StudyScene } from './StudyScene';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: ReactNode;
  /** Stands in the logo's place. */
  icon?: LucideIcon;
}

const BADGE = 56;
const BADGE_RIM = 6;
const HALF_BADGE = BADGE / 2 + BADGE_RIM;

/** The picture above the form, with a badge on the seam. In a wide window they sit side by side. */
export function AuthLayout({ title, subtitle, icon, children }: AuthLayoutProps) {
  const styles = useStyles();
  const { wide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardScroll
      role="main"
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={styles.fill}
    >
      <View style={[styles.fill, wide && styles.sideBySide]}>
        <Picture />
        <View style={[wide && styles.half, { paddingBottom: bottom }]}>
          <Stack gap="md" style={[styles.form, !wide && styles.onSeam]}>
            <View style={[styles.badge, icon && styles.round]}>
              {icon ? <IconDisc icon={icon} size={BADGE} /> : <Logo size={BADGE} />}
            </View>
            <Stack gap="xs" style={styles.heading}>
              <Text variant={icon ? 'title' : 'display'} heading={1} center>
                {title}
              </Text>
              <Text color="secondary" center>
                {subtitle}
              </Text>
            </Stack>
            {children}
          </Stack>
        </View>
      </View>
    </KeyboardScroll>
  );
}

function Picture() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { wide, width, height } = useLayout();
  const { top } = useSafeAreaInsets();
  const room = wide
    ? { width: width * 0.46, height: height * 0.54 }
    : { width, height: height * 0.3 };
  return (
    <View style={[styles[scheme], wide && styles.half, { paddingTop: top + space.lg }]}>
      {wide && (
        <Stack justify="center" style={styles.pitch}>
          <Text variant="display" center>
            {t('auth.pitch.title')}
          </Text>
          <Text center>{t('auth.pitch.message')}</Text>
        </Stack>
      )}
      <View aria-hidden style={styles.scene}>
        <StudyScene width={Math.min(room.width, room.height * SCENE_RATIO)} />
      </View>
      <View style={[styles.desk, wide && styles.deepDesk]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  light: { backgroundColor: colors.band },
  dark: { backgroundColor: colors.ink },
  pitch: { flexGrow: 1, alignSelf: 'center', maxWidth: 520, padding: space.lg },
  scene: { alignItems: 'center', marginBottom: -1 },
  desk: { height: HALF_BADGE + space.row, backgroundColor: brand.ink },
  deepDesk: { height: 2 * space.xxl },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.lg },
  onSeam: { marginTop: -HALF_BADGE, paddingTop: 0 },
  badge: {
    alignSelf: 'center',
    padding: BADGE_RIM,
    borderRadius: radius.bar,
    backgroundColor: colors.page,
    boxShadow: shadow.floating,
  },
  round: { borderRadius: radius.round },
  heading: { marginBottom: space.sm },
}));
