import './global.css';
import { registerRootComponent } from 'expo';
import { App, launch } from './src/app/App';

launch();
registerRootComponent(App);
