export async function registerParentLinkRoutes() {}
