import { screen } from '@testing-library/react-native';
import { addFoods, openConfirm } from '../../../test/ideaActions';
import { renderApp } from '../../../test/renderApp';
import { getRowLabels } from '../../../test/scanActions';

it('keeps the foods around an ambiguous count in the field, with the cause', async () => {
  await renderApp();
  await openConfirm();

  await addFoods('rice, eggs 2 carrots');

  expect(getRowLabels()).toEqual(['Rice']);
  expect(screen.getByDisplayValue('eggs 2 carrots')).toBeOnTheScreen();
  expect(
    screen.getByText(/Does “2” go with eggs or carrots/),
  ).toBeOnTheScreen();
});
