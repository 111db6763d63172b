export async function registerInvoiceRoutes() {}
