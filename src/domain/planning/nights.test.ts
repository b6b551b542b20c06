import { buildIdea } from '../../../test/builders/ideas';
import { buildNight } from '../../../test/builders/planning';
import {
  assignBackup,
  assignMeal,
  formatLeftoversSource,
  formatPlannedCount,
  swapNights,
  switchToBackup,
} from './nights';

describe('assignMeal', () => {
  const curry = { name: 'Curry', idea: null };

  it('keeps the backup and the notes', () => {
    const night = buildNight({
      mealName: 'Soup',
      backupName: 'Toast',
      notes: 'Late',
    });

    expect(assignMeal(night, curry)).toEqual({ ...night, mealName: 'Curry' });
  });

  it('removes a backup of the same name', () => {
    const night = buildNight({ mealName: 'Soup', backupName: 'Curry' });

    expect(assignMeal(night, curry).backupName).toBeNull();
  });

  it('removes the idea of the replaced meal', () => {
    const night = buildNight({ mealName: 'Soup', ideaId: 'soup-1' });

    expect(assignMeal(night, curry).ideaId).toBeNull();
  });
});

describe('assignBackup', () => {
  it('links the idea of the backup', () => {
    const meal = { name: 'Rice', idea: buildIdea({ id: 'rice-1' }) };

    expect(assignBackup(buildNight({ mealName: 'Soup' }), meal)).toMatchObject({
      mealName: 'Soup',
      backupName: 'Rice',
      backupIdeaId: 'rice-1',
    });
  });
});

describe('switchToBackup', () => {
  it('exchanges the names together with their ideas', () => {
    const night = buildNight({
      mealName: 'Soup',
      ideaId: 'soup-1',
      backupName: 'Toast',
    });

    expect(switchToBackup(night)).toEqual(
      buildNight({
        mealName: 'Toast',
        backupName: 'Soup',
        backupIdeaId: 'soup-1',
      }),
    );
  });
});

describe('swapNights', () => {
  it('exchanges everything except the dates', () => {
    const mealPlan = { mealName: 'Soup', backupName: 'Toast' };
    const restaurantPlan = { status: 'eating_out', notes: 'Table at 7' };

    const nights = swapNights(
      buildNight({ date: '2027-01-12', ...mealPlan }),
      buildNight({ date: '2027-01-15', ...restaurantPlan }),
    );

    expect(nights).toEqual([
      buildNight({ date: '2027-01-12', ...restaurantPlan }),
      buildNight({ date: '2027-01-15', ...mealPlan }),
    ]);
  });
});

describe('formatLeftoversSource', () => {
  const leftoversNight = buildNight({
    date: '2027-01-14',
    status: 'leftovers',
  });

  it('names the latest earlier meal', () => {
    const nights = [
      buildNight({ date: '2027-01-11', mealName: 'Soup' }),
      buildNight({ date: '2027-01-12', mealName: 'Curry' }),
      buildNight({ date: '2027-01-13', status: 'eating_out' }),
      buildNight({ date: '2027-01-15', mealName: 'Pizza' }),
    ];

    expect(formatLeftoversSource(leftoversNight, nights)).toBe(
      'From Tuesday: Curry',
    );
  });

  it('ignores a meal more than three days earlier', () => {
    const nights = [buildNight({ date: '2027-01-10', mealName: 'Soup' })];

    expect(formatLeftoversSource(leftoversNight, nights)).toBeNull();
  });

  it('returns null for another status', () => {
    const nights = [buildNight({ date: '2027-01-13', mealName: 'Soup' })];

    expect(
      formatLeftoversSource({ ...leftoversNight, status: 'no_plan' }, nights),
    ).toBeNull();
  });
});

describe('formatPlannedCount', () => {
  it('counts no_plan as planned and empty as unplanned', () => {
    const nights = [buildNight({ status: 'no_plan' }), buildNight()];

    expect(formatPlannedCount(nights)).toBe('1 of 2 planned');
  });
});
