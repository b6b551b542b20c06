import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  chooseWeekTool,
  PAYWALL_TITLE,
  reportSubscription,
} from '../../../test/proActions';
import { renderApp, renderTab } from '../../../test/renderApp';
import { advanceTime, openTab, pressButton } from '../../../test/userActions';

it('runs a subscriber’s action without the Paywall', async () => {
  const { files } = await renderApp({ billing: 'pro' });

  await chooseWeekTool('Export PDF');

  expect(files.writeTemporaryPdf).toHaveBeenCalledTimes(1);
});

it('opens one Paywall for a double tap', async () => {
  await renderTab('Week');
  const button = screen.getByRole('button', { name: 'Previous week' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  await pressButton('Close');

  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
});

it('discards the action when a widget link closes the Paywall', async () => {
  const { billing, files } = await renderApp();
  await chooseWeekTool('Export PDF');
  const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => openLink({ url: 'secondsupper://tonight' }));
  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
  await reportSubscription(billing, 365);

  await openTab('Week');

  expect(files.writeTemporaryPdf).not.toHaveBeenCalled();
});
