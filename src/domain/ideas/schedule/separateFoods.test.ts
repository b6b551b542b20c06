import { getDishSteps } from '../../../../test/ideas/generateFromBasket';

it('cooks a fish fillet whole and flakes it over fried rice', () => {
  expect(
    getDishSteps('2 salmon, 2 rice, 1 peas', 'fried_rice', 'chinese'),
  ).toMatch(
    /Fry the salmon for 8 minutes, turning once.+Keep warm.+rice.+Flake the salmon over the top/,
  );
});

it('browns tofu before the vegetables and returns it last', () => {
  expect(
    getDishSteps(
      '2 tofu, 2 broccoli, 1 carrot',
      'five_spice_stir_fry',
      'chinese',
    ),
  ).toMatch(/Fry the tofu.+until golden\. Lift out.+broccoli.+Return the tofu/);
});

it('sears beef for its own minutes beside a slower vegetable', () => {
  expect(
    getDishSteps('2 beef, 3 cauliflower', 'five_spice_stir_fry', 'chinese'),
  ).toMatch(/beef.* for 5 minutes/);
});

it('divides the seasoning between a seared food and the pan', () => {
  expect(
    getDishSteps('1 salmon, 2 rice, 2 peas', 'fried_rice', 'chinese'),
  ).toMatch(/salmon with a little of the .+ the remaining seasoning/);
});

it('sears after raw potatoes have fried', () => {
  expect(getDishSteps('2 potatoes, 2 halloumi', 'hash')).toMatch(
    /potatoes.+to one side\. Fry the halloumi/,
  );
});

it('warms cooked prawns after the rice', () => {
  expect(
    getDishSteps('2 cooked prawns, 2 rice', 'fried_rice', 'chinese'),
  ).toMatch(/rice.+prawns and warm gently for 2 minutes/);
});

it('adds tomatoes after the mushrooms have browned', () => {
  expect(
    getDishSteps('2 mushrooms, 2 tomatoes, 3 bread', 'loaded_toast'),
  ).toMatch(/until browned and tender\. Add the tomatoes/);
});
