import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppFrame from './src/components/overlays/AppFrame';
import { ServicesProvider } from './src/context/ServicesContext';
import AppStack from './src/navigation/AppStack';

const App = () => (
    <GestureHandlerRootView>
        <ServicesProvider>
            <AppFrame>
                <AppStack />
            </AppFrame>
        </ServicesProvider>
    </GestureHandlerRootView>
);

export default App;
