export async function registerFamilyInvoiceRoutes() {}
