import { BackHandler, Dimensions, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { SWIPE_ACTIVATION_DISTANCE } from '../src/screens/favourites/SwipeToDelete';
import { getPreviewOption } from './previewOptions';

/** Makes the Escape key act as Android's back button. */
function emulateBackButton(): void {
  const handlers: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    },
  });
  addEventListener(
    'keyup',
    event => event.key === 'Escape' && handlers.some(handler => handler()),
  );
}

/** react-native-web ignores `submitBehavior` and blurs a field in the task after Enter. */
function keepFocusOnSubmit(): void {
  addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key === 'Enter' && target instanceof HTMLInputElement) {
        target.blur = () => Reflect.deleteProperty(target, 'blur');
      }
    },
    { capture: true },
  );
}

/** A browser scrolls a clipped view to reveal a focused field, such as one in an opening sheet. */
function preventClippedViewScrolling(): void {
  addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTop = 0;
        target.scrollLeft = 0;
      }
    },
    { capture: true },
  );
}

/** On a phone, a pan gesture cancels the press under it. A browser still dispatches the click. */
function cancelClickAfterSwipe(): void {
  let startX = 0;
  addEventListener('pointerdown', ({ clientX }) => (startX = clientX), {
    capture: true,
  });
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.abs(event.clientX - startX) > SWIPE_ACTIVATION_DISTANCE &&
        (event.target as Element).closest('[style*="touch-action: pan-y"]')
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** A phone lays out a hidden screen when it changes. A browser does so only when it is measured. */
function layOutHiddenScreens(): void {
  function measureScreens(): void {
    for (const content of document.querySelectorAll(
      '.phone div[style*="display: none"] > div',
    )) {
      content.getBoundingClientRect();
    }
  }

  new MutationObserver(() => requestIdleCallback(measureScreens)).observe(
    document,
    { subtree: true, childList: true, characterData: true },
  );
}

/** Supplies the phone behaviour that react-native-web lacks. */
export function emulatePhoneBehaviour(): void {
  cancelClickAfterSwipe();
  emulateBackButton();
  keepFocusOnSubmit();
  layOutHiddenScreens();
  preventClippedViewScrolling();
  // BottomSheetTextInput calls currentlyFocusedInput on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
  Object.assign(Dimensions.get('window'), {
    fontScale: Number(getPreviewOption('textSize')) / 100,
  });
  // Hides inactive tabs.
  enableScreens();
}
