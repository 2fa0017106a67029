import './global.css';
import { registerRootComponent } from 'expo';
import { App, launch } from './src/App';

launch();
registerRootComponent(App);
