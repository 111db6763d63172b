export async function registerFamilyRoutes() {}
