import type { Database } from "./database";

/**
 * Returns a getter for a prepared statement that is bound to the pool or transaction passed to it.
 * A statement bound to the pool would need a second connection inside a transaction, which deadlocks under load.
 */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queryByDatabase.get(db) ?? prepareQuery(db);
    queryByDatabase.set(db, query);
    return query;
  };
}
