import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderTab } from '../../../test/renderApp';
import { TAB_BAR_HEIGHT } from '../../components/layout/useScreenInsets';

const VIEWPORT_HEIGHT = 480;
const LIST_TOP = 60;
const ROW_HEIGHT = 60;
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function fireLayout(label, layout) {
  fireEvent(screen.getByLabelText(label), 'layout', {
    nativeEvent: { layout },
  });
}

beforeEach(async () => {
  await renderTab('Week');
  scrollTo.mockClear();
  // The events bubble from the pager to the viewport, and from another night to the list.
  fireLayout('Next week', { y: 0, height: VIEWPORT_HEIGHT });
  fireLayout(/^Friday/, { y: LIST_TOP });
});

it('scrolls today’s row above the tab bar', () => {
  fireLayout(/^Today/, { y: 500, height: ROW_HEIGHT });

  const [{ y: scrollOffset }] = scrollTo.mock.lastCall;
  expect(LIST_TOP + 500 + ROW_HEIGHT - scrollOffset).toBeLessThan(
    VIEWPORT_HEIGHT - TAB_BAR_HEIGHT,
  );
});

it('stays at the top when today’s row is visible', () => {
  fireLayout(/^Today/, { y: 120, height: ROW_HEIGHT });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});

it('does not scroll again when the row moves', () => {
  fireLayout(/^Today/, { y: 500, height: ROW_HEIGHT });

  fireLayout(/^Today/, { y: 520, height: ROW_HEIGHT });

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
