import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

describe('Acceptance check 1: Empty planning', () => {
  beforeEach(() => renderApp());

  it('shows that nothing is planned tonight', () => {
    expect(screen.getByText('Nothing planned tonight')).toBeOnTheScreen();
  });

  it('has no demo meals in the week', async () => {
    await openTab('Week');

    expect(screen.getAllByText(/^(Add dinner|Nothing planned)$/)).toHaveLength(
      7,
    );
  });

  it('has no demo favourites', async () => {
    await openTab('Favourites');

    expect(
      screen.getByText('Favourite a meal to see it here'),
    ).toBeOnTheScreen();
  });
});
