import { registerRootComponent } from 'expo';
import { launch } from './src/store/startupStore';

launch();
// A file of its own, so that the database's worker starts while the screens' code is still loading.
void import('./App').then(({ App }) => registerRootComponent(App));
