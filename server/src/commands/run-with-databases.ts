import { type Config, parseConfig } from '../config';
import { type Databases, openDatabases } from '../db/databases';

/** Opens the databases of the environment's `DATA_DIRECTORY` for the duration of `action`. */
export async function runWithDatabases<Result>(
  action: (databases: Databases, config: Config) => Result | Promise<Result>,
): Promise<Result> {
  const config = parseConfig(process.env);
  const databases = openDatabases(config.dataDirectory);
  try {
    return await action(databases, config);
  } finally {
    databases.close();
  }
}
