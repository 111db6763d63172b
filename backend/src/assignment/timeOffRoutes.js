export async function registerTimeOffRoutes() {}
