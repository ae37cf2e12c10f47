import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTrack } from '../store/learner';
import { useLayout } from '../theme';
import { Container } from './Container';
import { CourseGate } from './CourseGate';
import { learnerNavigation, useMenu, useRouteName, useTabItems } from './menu';
import { LEARNER_PATHS, type LearnerParams, type TabParams } from './routes';
import { ScreenFocus } from './ScreenFocus';
import { DETAIL_SCREENS, TAB_SCREENS } from './screens';
import { sectionOf } from './sections';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<LearnerParams>();
const Tab = createBottomTabNavigator<TabParams>();
const paths = { initialRouteName: 'Tabs', screens: LEARNER_PATHS } as const;

/** Each screen's props are checked against its route where the screens are listed. */
const entriesOf = <Screens extends object>(screens: Screens) =>
  Object.entries(screens) as [keyof Screens, ComponentType][];

const screenLayout = ({ route, children }: { route: { name: string }; children: ReactElement }) => (
  <ScreenFocus>
    {route.name === 'Tabs' ? children : <CourseGate screen={route.name}>{children}</CourseGate>}
  </ScreenFocus>
);

export function LearnerNavigator() {
  const { t } = useTranslation();
  const { wide } = useLayout();
  return (
    <Container<LearnerParams> ref={learnerNavigation} paths={paths}>
      <View style={styles.row}>
        {wide && <Rail />}
        <Stack.Navigator
          screenLayout={screenLayout}
          screenOptions={({ route }) => ({
            headerShown: false,
            title: t(`navigation.${route.name}`),
          })}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {entriesOf(DETAIL_SCREENS).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Navigator>
      </View>
    </Container>
  );
}

function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`navigation.${route.name}`) })}
      tabBar={({ state }) => <Bar activeName={state.routeNames[state.index]} />}
    >
      {entriesOf(TAB_SCREENS).map(([name, screen]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

function Bar({ activeName }: { activeName?: string }) {
  const items = useTabItems(activeName);
  const { wide } = useLayout();
  const track = useTrack();
  return track && !wide && <TabBar items={items} />;
}

function Rail() {
  const activeName = sectionOf(useRouteName());
  const tabs = useTabItems(activeName);
  const menu = useMenu(activeName);
  const track = useTrack();
  return track && activeName !== 'Onboarding' && <SideRail tabs={tabs} {...menu} />;
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
