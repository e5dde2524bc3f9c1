import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Recovery } from '../components/ui/Recovery.jsx';
import { Toasts } from '../components/ui/Toasts.jsx';
import { LayoutProvider } from '../context/LayoutContext.jsx';
import { ServicesContext } from '../context/ServicesContext.jsx';
import { TouchProvider } from '../context/TouchContext.jsx';
import { useKiosk } from '../hooks/useKiosk';
import { Navigator } from './Navigator.jsx';

const FONTS = { Urbanist_500Medium, Urbanist_600SemiBold, Urbanist_700Bold, ...Ionicons.font };

export function App({ services }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  useKiosk();
  if (!hasFonts && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <LayoutProvider>
            <TouchProvider>
              <StatusBar hidden />
              <Recovery onCrash={services.recover}>
                <Navigator />
              </Recovery>
              <Toasts />
            </TouchProvider>
          </LayoutProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
