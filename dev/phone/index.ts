import { registerRootComponent } from 'expo';
import { PhoneApp } from './PhoneApp';

registerRootComponent(PhoneApp);
