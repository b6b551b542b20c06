import { buildIdea } from '../../../test/builders/ideas';
import { buildNight, TODAY } from '../../../test/builders/planning';
import {
  createFormValues,
  createNightFromForm,
  nightFormSchema,
} from './nightForm';

const NIGHT = buildNight({
  mealName: 'Soup',
  ideaId: 'soup-1',
  backupName: 'Hash',
  backupIdeaId: 'hash-1',
  notes: 'Defrost first',
});

function submitForm(changedValues) {
  const initialValues = createFormValues({
    ...NIGHT,
    idea: buildIdea({ id: 'soup-1' }),
    backupIdea: buildIdea({ id: 'hash-1' }),
  });
  return createNightFromForm(
    TODAY,
    nightFormSchema.parse({ ...initialValues, ...changedValues }),
  );
}

it('returns an unedited night unchanged', () => {
  expect(submitForm({})).toEqual(NIGHT);
});

it('removes only the ideaId of a renamed meal', () => {
  expect(submitForm({ mealName: 'Stew' })).toEqual({
    ...NIGHT,
    mealName: 'Stew',
    ideaId: null,
  });
});

it('keeps the ideaId when only spaces are added to the name', () => {
  expect(submitForm({ mealName: ' Soup ' })).toEqual(NIGHT);
});

it('removes a blank backup with its idea', () => {
  expect(submitForm({ backupName: ' ' })).toEqual({
    ...NIGHT,
    backupName: null,
    backupIdeaId: null,
  });
});

it('stores blank notes as null', () => {
  expect(submitForm({ notes: '\n' }).notes).toBeNull();
});

it('keeps only the notes for a status other than meal', () => {
  expect(submitForm({ status: 'leftovers' })).toEqual(
    buildNight({ status: 'leftovers', notes: 'Defrost first' }),
  );
});

it('rejects a backup without a meal', () => {
  expect(() => submitForm({ mealName: '' })).toThrow('Give the meal a name.');
});
