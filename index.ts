import { registerRootComponent } from 'expo';

import './global.css';
import createApp from './src/App';

registerRootComponent(createApp());
