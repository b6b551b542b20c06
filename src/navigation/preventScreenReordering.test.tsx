import { CommonActions, StackRouter } from '@react-navigation/native';
import { preventScreenReordering } from './preventScreenReordering';

const OPTIONS = {
  routeNames: ['Tabs', 'NightEditor', 'History', 'Paywall'],
  routeParamList: {},
  routeGetIdList: {},
};

/** Returns the names of the mounted screens in their native order. */
function listScreensAfterOpening(routeName) {
  const router = StackRouter({});
  const { getStateForAction } = preventScreenReordering(router);
  const { routes, preloadedRoutes } = [
    CommonActions.preload('NightEditor'),
    CommonActions.preload('History'),
    CommonActions.navigate(routeName),
  ].reduce(
    (state, action) => getStateForAction(state, action, OPTIONS),
    router.getInitialState(OPTIONS),
  );
  return [...routes, ...preloadedRoutes].map(route => route.name);
}

it.each([
  ['NightEditor', ['Tabs', 'NightEditor', 'History']],
  ['History', ['Tabs', 'History']],
  ['Paywall', ['Tabs', 'Paywall', 'NightEditor', 'History']],
])('reorders no mounted screen when %s opens', (routeName, expectedNames) => {
  expect(listScreensAfterOpening(routeName)).toEqual(expectedNames);
});
