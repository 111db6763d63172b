export async function registerBulkCancellationRoutes() {}
