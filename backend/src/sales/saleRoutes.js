export async function registerSaleRoutes() {}
