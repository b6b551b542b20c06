import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Longer than a sheet's closing animation and the double tap guard. */
const SETTLE_MS = 400;
/** React commits only when an `act` scope ends, and each commit can start another query. */
const RENDER_PASS_COUNT = 4;

/** Advances the clock by `durationMs` and renders the results of pending work. */
export async function advanceTime(durationMs = SETTLE_MS) {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() =>
      jest.advanceTimersByTimeAsync(durationMs / RENDER_PASS_COUNT),
    );
  }
}

export async function pressElement(element) {
  await userEvent.press(element);
  await advanceTime();
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Replaces the text of the field named `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Returns the app to the foreground, at local time `now` if given. No timer runs in between. */
export async function resumeApp(now?: string) {
  if (now) {
    jest.setSystemTime(new Date(now));
  }
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener('active')),
  );
  await advanceTime();
}
