import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider, ToastProvider } from './src/components/kit';
import { SessionProvider } from './src/contexts/SessionContext';
import { RootNavigator } from './src/navigation/RootNavigator';

export default function App() {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <SessionProvider>
                    <ToastProvider>
                        <ConfirmProvider>
                            <StatusBar style="light" />
                            <RootNavigator />
                        </ConfirmProvider>
                    </ToastProvider>
                </SessionProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
