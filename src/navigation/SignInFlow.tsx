import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import LinkOpenedScreen from '../screens/auth/LinkOpenedScreen';
import LinkSentScreen from '../screens/auth/LinkSentScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import { useSession } from '../store/session';
import { Container } from './Container';
import { SIGN_IN_PATHS, type SignInParams } from './routes';
import { ScreenFocus } from './ScreenFocus';

const Stack = createNativeStackNavigator<SignInParams>();
const paths = { screens: SIGN_IN_PATHS };

export default function SignInFlow() {
  const { t } = useTranslation();
  const linkOpened = useSession(state => state.linkToken !== null);
  return (
    <Container<SignInParams> paths={paths}>
      <Stack.Navigator
        screenLayout={({ children }) => <ScreenFocus>{children}</ScreenFocus>}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`navigation.${route.name}`),
        })}
      >
        {linkOpened ? (
          <Stack.Screen name="LinkOpened" component={LinkOpenedScreen} />
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="LinkSent" component={LinkSentScreen} />
          </>
        )}
      </Stack.Navigator>
    </Container>
  );
}
