export async function registerDeviceTokenRoutes() {}
