import {
  findUncreditedDependencies,
  parseGradleDependencies,
  parsePodDependencies,
} from './checkLicences';

const VERSION_CATALOG =
  'example-charts = { module = "com.example:charts", version.ref = "charts" }';

it.each([
  'implementation("com.example:charts:1.0")',
  "  api 'com.example:charts:+'",
  '"implementation"("com.example:charts")',
  'releaseRuntimeOnly "com.example:charts:$version"',
  'api(libs.example.charts)',
])('parses the Gradle declaration %s', script => {
  expect(parseGradleDependencies(script, VERSION_CATALOG)).toEqual([
    'com.example:charts',
  ]);
});

it.each([
  'testImplementation("com.example:charts:1.0")',
  'compileOnly("com.example:charts:1.0")',
  '// implementation("com.example:charts:1.0")',
])('ignores %s', script => {
  expect(parseGradleDependencies(script, VERSION_CATALOG)).toEqual([]);
});

it.each([
  ["  pod 'Charts', '~> 1.0'", 'Charts'],
  ['  s.ios.dependency "Charts/Core"', 'Charts/Core'],
  [
    '\trepositoryURL = "https://example.com/charts";',
    'https://example.com/charts',
  ],
])('parses the iOS declaration %s', (text, expectedDependency) => {
  expect(parsePodDependencies(text)).toEqual([expectedDependency]);
});

it('reports only the dependency that has no credit', () => {
  expect(
    findUncreditedDependencies(['React-Core', 'ReactiveSwift', 'glog'], 'ios'),
  ).toEqual(['ReactiveSwift']);
});

it('does not accept a credit that only the other platform lists', () => {
  expect(findUncreditedDependencies(['SocketRocket'], 'android')).toEqual([
    'SocketRocket',
  ]);
});
