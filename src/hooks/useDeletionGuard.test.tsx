import { fireEvent, screen } from '@testing-library/react-native';
import { buildCustomStyle } from '../../test/builders/ideas';
import { buildItem } from '../../test/builders/items';
import { buildTemplate } from '../../test/builders/planning';
import { openConfirm } from '../../test/ideaActions';
import { openProTool } from '../../test/proActions';
import { renderApp } from '../../test/renderApp';
import { advanceTime } from '../../test/userActions';

const TAP_INTERVAL_MS = 160;
const NAMES = ['First', 'Second'];

function getDeleteButtons() {
  return screen.queryAllByRole('button', { name: /^Delete / });
}

it.each([
  ['food', openConfirm],
  ['template', () => openProTool('Templates')],
  ['custom style', () => openProTool('Custom styles')],
])('deletes one %s for a double tap', async (_, openList) => {
  await renderApp({
    billing: 'pro',
    items: [buildItem('egg'), buildItem('rice')],
    templates: NAMES.map(name => buildTemplate(name)),
    customStyles: NAMES.map(name => buildCustomStyle(name)),
  });
  await openList();

  fireEvent.press(getDeleteButtons()[0]);
  await advanceTime(TAP_INTERVAL_MS);
  fireEvent.press(getDeleteButtons()[0]);
  await advanceTime();

  expect(getDeleteButtons()).toHaveLength(1);
});
