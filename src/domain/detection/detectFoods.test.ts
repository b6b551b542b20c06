import { createFakeDetector } from '../../../test/fakes/detector';
import { detectFoods } from './detectFoods';

const PHOTO_URI = 'file:///cache/photos/1.jpg';

let detector;

beforeEach(() => {
  detector = createFakeDetector();
});

describe('the labelled regions', () => {
  async function listLabelledRegions() {
    await detectFoods(detector, PHOTO_URI);
    return detector.labelRegions.mock.lastCall[1];
  }

  it('start with the whole photo', async () => {
    const [firstRegion] = await listLabelledRegions();

    expect(firstRegion).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  });

  it('continue with 34 tiles within the photo', async () => {
    const [, ...tiles] = await listLabelledRegions();

    expect(
      tiles.filter(
        tile => tile.x + tile.width <= 1 && tile.y + tile.height <= 1,
      ),
    ).toHaveLength(34);
  });
});

it('orders foods by confidence', async () => {
  detector.scene.labels = { Egg: 0.6, Carrot: 0.9 };

  const { items } = await detectFoods(detector, PHOTO_URI);

  expect(items.map(item => item.foodKey)).toEqual(['carrot', 'egg']);
});

it('merges a labelled food and its package text into one item with the printed count', async () => {
  Object.assign(detector.scene, { labels: { Egg: 0.99 }, text: '6 eggs' });

  const { items } = await detectFoods(detector, PHOTO_URI);

  expect(items).toMatchObject([{ foodKey: 'egg', pieces: 6 }]);
});

it('keeps the labels when text recognition fails', async () => {
  detector.recognizeText.mockRejectedValue(new Error('recognizer closed'));

  const { items } = await detectFoods(detector, PHOTO_URI);

  expect(items).toHaveLength(3);
});
