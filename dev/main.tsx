import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { BackHandler, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../src/App';
import PhoneFrame from './panel/PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

// react-native-web lacks currentlyFocusedInput, which BottomSheetTextInput calls on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// The Escape key stands in for Android's back button.
const backHandlers: (() => unknown)[] = [];
Object.assign(BackHandler, {
  addEventListener(_eventName: string, handler: () => unknown) {
    backHandlers.unshift(handler);
    return {
      remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1),
    };
  },
});
addEventListener(
  'keyup',
  event => event.key === 'Escape' && backHandlers.some(handler => handler()),
);

// Hides inactive tabs, as on a phone.
enableScreens();

createRoot(document.getElementById('root')!).render(
  <PhoneFrame>
    <App services={createPreviewServices()} />
  </PhoneFrame>,
);
