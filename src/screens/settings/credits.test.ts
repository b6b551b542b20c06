import { dependencies } from '../../../package.json';
import { listLibraryCredits } from './credits';

it('credits every dependency of package.json', () => {
  const creditedNames = listLibraryCredits('android').flatMap(credit =>
    credit.notices.map(notice => notice.name),
  );

  expect(creditedNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
