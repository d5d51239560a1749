import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import App from './App';

// It would go as soon as the empty providers mount, before there is anything to see.
void preventAutoHideAsync();

registerRootComponent(App);
