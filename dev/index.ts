import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserServices } from './preview/browserServices';
import { PreviewFrame } from './preview/frame/PreviewFrame';
import { startNetworkSimulation } from './preview/networkSimulation';
import { SimulatedPhone } from './preview/SimulatedPhone';
import { signInInitialUser } from './preview/testSignIn';

const FRAME_MIN_WINDOW_WIDTH = 760;

// The frame loads this same page in a phone-sized iframe, which takes the second branch.
if (window.innerWidth >= FRAME_MIN_WINDOW_WIDTH) {
  registerRootComponent(PreviewFrame);
} else {
  signInInitialUser(browserServices.firebase).finally(() => {
    startNetworkSimulation();
    registerRootComponent(SimulatedPhone);
  });
}
