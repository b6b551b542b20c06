import { screen } from '@testing-library/react-native';
import { chooseWeekTool, PAYWALL_TITLE } from '../test/proActions';
import { renderApp } from '../test/renderApp';
import { resumeApp } from '../test/userActions';

it('ends Pro once expiresAt has passed', async () => {
  await renderApp({ billing: 'pro', now: '2027-01-12T17:30' });
  await resumeApp('2028-01-13T17:30');

  await chooseWeekTool('Smart fill');

  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
});
