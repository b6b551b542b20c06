/** The statements that raise the schema version by one. */
export type Migration = string[];

/** Element N raises `user_version` from N to N + 1. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE ideas (
      id TEXT PRIMARY KEY,
      content TEXT NOT NULL,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE nights (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL UNIQUE,
      status TEXT NOT NULL CHECK (status IN ('meal', 'leftovers', 'eating_out', 'no_plan', 'empty')),
      mealName TEXT,
      ideaId TEXT REFERENCES ideas (id),
      backupName TEXT,
      backupIdeaId TEXT REFERENCES ideas (id),
      notes TEXT,
      updatedAt TEXT NOT NULL,
      CHECK ((status = 'meal') = (mealName IS NOT NULL)),
      CHECK (status = 'meal' OR backupName IS NULL)
    ) STRICT`,
    `CREATE TABLE favourites (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      ideaId TEXT REFERENCES ideas (id),
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE templates (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      nights TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE customStyles (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      seasonings TEXT NOT NULL,
      method TEXT NOT NULL
    ) STRICT`,
  ],
];
