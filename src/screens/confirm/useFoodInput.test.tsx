import { screen } from '@testing-library/react-native';
import { addFoods, renderConfirm } from '../../../test/ideaActions';
import { getRowLabels } from '../../../test/scanActions';

it('keeps the foods around an ambiguous count in the field, with the cause', async () => {
  await renderConfirm();

  await addFoods('rice, eggs 2 carrots');

  expect(getRowLabels()).toEqual(['Rice']);
  expect(screen.getByDisplayValue('eggs 2 carrots')).toBeOnTheScreen();
  expect(
    screen.getByText(/Does “2” go with eggs or carrots/),
  ).toBeOnTheScreen();
});
