export async function registerClosureRoutes() {}
