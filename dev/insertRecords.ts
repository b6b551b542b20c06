import { saveCustomStyle } from '../src/database/customStyleRepository';
import { saveFavourite } from '../src/database/favouriteRepository';
import { saveIdea } from '../src/database/ideaRepository';
import { saveNights } from '../src/database/nightRepository';
import { openDatabase } from '../src/database/openDatabase';
import { saveTemplate } from '../src/database/templateRepository';
import type { CustomStyle, Idea } from '../src/domain/ideas/types';
import type { Favourite, Night, Template } from '../src/domain/planning/types';
import type { SqlConnection } from '../src/services/storage';

export interface Records {
  ideas?: Idea[];
  nights?: Night[];
  favourites?: Favourite[];
  templates?: Template[];
  customStyles?: CustomStyle[];
}

/** Migrates the database of `connection` and stores `records`, for sample data, tests and benchmarks. */
export async function insertRecords(
  connection: SqlConnection,
  records: Records,
): Promise<void> {
  const {
    ideas = [],
    nights = [],
    favourites = [],
    templates = [],
    customStyles = [],
  } = records;
  const database = await openDatabase(connection);
  await database.runTransaction(async () => {
    await Promise.all(ideas.map(idea => saveIdea(connection, idea)));
    await Promise.all([
      saveNights(connection, nights),
      ...favourites.map(favourite => saveFavourite(connection, favourite)),
      ...templates.map(template => saveTemplate(connection, template)),
      ...customStyles.map(customStyle =>
        saveCustomStyle(connection, customStyle),
      ),
    ]);
  });
}
