import { mkdir } from '@dr.pogodin/react-native-fs';
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  open,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqlConnection, SqlValue } from '../storage';

export async function openSqlConnection(): Promise<SqlConnection> {
  const location: string =
    Platform.OS === 'ios'
      ? `${IOS_LIBRARY_PATH}/Database`
      : ANDROID_DATABASE_PATH;
  // Excluding the directory also covers the journal files. Android has data_extraction_rules.xml.
  await mkdir(location, { NSURLIsExcludedFromBackupKey: true });
  const database = open({ name: 'second-supper.sqlite', location });

  return {
    async executeSql<Row>(sql: string, parameters: SqlValue[] = []) {
      const { rows } = await database.execute(sql, parameters);
      return rows as Row[];
    },
  };
}
