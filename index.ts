import { registerRootComponent } from 'expo';
import { App } from './App';
import { launch } from './src/store/startupStore';

launch();
registerRootComponent(App);
