// First, as NativeWind reads its dark mode from the styles when it loads.
import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from './app/Root';
import './components/widgets/startWidget';

registerRootComponent(Root);
