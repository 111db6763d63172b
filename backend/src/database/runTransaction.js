/** Calls `action(transaction)` and commits, or rolls back when it throws. */
export async function runTransaction(databasePool, action) {
  const transaction = await databasePool.connect();
  let rollbackError;
  try {
    await transaction.query('BEGIN');
    const result = await action(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK').catch(cause => (rollbackError = cause));
    throw error;
  } finally {
    // Passing an error closes the connection instead of returning it to the pool.
    transaction.release(rollbackError);
  }
}
