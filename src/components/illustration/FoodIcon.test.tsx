import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { getFood } from '../../domain/foods/catalog';
import { renderEmojiSvg } from './emoji';
import FoodIcon from './FoodIcon';

function getRenderedPaths() {
  return screen.UNSAFE_getAllByType(Path).map(path => path.props);
}

describe('FoodIcon', () => {
  it('shows the icon of a food that has one', () => {
    render(<FoodIcon food={getFood('carrot')} size={32} />);

    expect(renderEmojiSvg('carrot', 32)).toContain(getRenderedPaths()[0].d);
  });

  it('draws a food without an icon in its own colour', () => {
    const food = getFood('courgette');

    render(<FoodIcon food={food} size={32} />);

    expect(getRenderedPaths().map(path => path.fill)).toContain(
      food.appearance.fillColor,
    );
  });

  it.each(['carrot', 'courgette'])(
    'hides the picture of %s from screen readers',
    foodKey => {
      render(<FoodIcon food={getFood(foodKey)} size={32} />);

      expect(screen.toJSON().props['aria-hidden']).toBe(true);
    },
  );
});
