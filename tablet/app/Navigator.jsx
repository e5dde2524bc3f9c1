import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DialogHost } from '../components/ui/Dialog.jsx';
import { colors } from '../constants/theme.js';
import { useCurrentScreen } from '../hooks/useCurrentScreen.js';
import { AdminScreen } from './AdminScreen.jsx';
import { CalibrationScreen } from './CalibrationScreen.jsx';
import { ExecutionScreen } from './ExecutionScreen.jsx';
import { FunctionSelectScreen } from './FunctionSelectScreen.jsx';
import { LoginScreen } from './LoginScreen.jsx';
import { OnboardingScreen } from './OnboardingScreen.jsx';
import { PinScreen } from './PinScreen.jsx';
import { SetupScreen } from './SetupScreen.jsx';
import { SplashScreen } from './SplashScreen.jsx';
import { SummaryScreen } from './SummaryScreen.jsx';

const SCREENS = {
  Onboarding: OnboardingScreen,
  Splash: SplashScreen,
  Login: LoginScreen,
  FunctionSelect: FunctionSelectScreen,
  Setup: SetupScreen,
  Execution: ExecutionScreen,
  Summary: SummaryScreen,
  Pin: PinScreen,
  Admin: AdminScreen,
  Calibration: CalibrationScreen,
};

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const OPTIONS = {
  title: 'Gym Station',
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
};

const withDialogsAndTapGuard = ({ children }) => <DialogHost>{children}</DialogHost>;

/** Holds only the current screen, so there is no history in which to find the last person. */
export function Navigator() {
  const name = useCurrentScreen();
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={withDialogsAndTapGuard}>
        <Stack.Screen name={name} component={SCREENS[name]} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
