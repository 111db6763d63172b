export async function registerDiscountRoutes() {}
