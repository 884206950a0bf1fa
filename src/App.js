import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './app/ErrorBoundary';
import FailureScreen from './app/FailureScreen';
import { resetSettings } from './app/resetSettings';
import ToastHost from './app/ToastHost';
import { AppContext } from './app/useApp';
import { useStartedApp } from './app/useStartedApp';
import TabNavigator from './navigation/TabNavigator';
import Button from './ui/Button';
import ThemeProvider from './ui/ThemeProvider';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { app, hasFailed, retryStart } = useStartedApp(services);
  const isReady = Boolean((areFontsLoaded || fontError) && (app || hasFailed));

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          {app ? (
            <AppContext value={app}>
              <ErrorBoundary
                onReset={app.map.resetInterface}
                onResetSettings={() => resetSettings(app)}
              >
                <TabNavigator />
              </ErrorBoundary>
              <ToastHost />
            </AppContext>
          ) : (
            <FailureScreen
              title="Fenceline couldn’t start"
              message="Nothing has been deleted. If your phone is full, free up some space and try again."
            >
              <Button label="Retry" onPress={retryStart} />
            </FailureScreen>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
