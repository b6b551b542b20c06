import { createFakeDetector } from '../../../test/fakes/detector';
import { detectFoods } from './detectFoods';

const PHOTO_URI = 'file:///cache/photos/1.jpg';

it('labels the whole photo first, then 34 tiles within it', async () => {
  const detector = createFakeDetector();

  await detectFoods(detector, PHOTO_URI);

  const [wholePhoto, ...tiles] = detector.labelRegions.mock.lastCall[1];
  expect(wholePhoto).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  expect(
    tiles.filter(tile => tile.x + tile.width <= 1 && tile.y + tile.height <= 1),
  ).toHaveLength(34);
});

it('orders foods by confidence', async () => {
  const detector = createFakeDetector();
  detector.scene.labels = { Egg: 0.6, Carrot: 0.9 };

  const { items } = await detectFoods(detector, PHOTO_URI);

  expect(items.map(item => item.foodKey)).toEqual(['carrot', 'egg']);
});

it('gives a food that is both seen and read one item, with the printed count', async () => {
  const detector = createFakeDetector();
  Object.assign(detector.scene, { labels: { Egg: 0.99 }, text: '6 eggs' });

  const { items } = await detectFoods(detector, PHOTO_URI);

  expect(items).toMatchObject([{ foodKey: 'egg', pieces: 6 }]);
});

it('keeps the labels when text recognition fails', async () => {
  const detector = createFakeDetector();
  detector.recognizeText.mockRejectedValue(new Error('recognizer closed'));

  const { items } = await detectFoods(detector, PHOTO_URI);

  expect(items).toHaveLength(3);
});
