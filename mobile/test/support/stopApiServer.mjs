export default async function stopApiServer() {
  globalThis.testServers.signInServer.close();
  await globalThis.testServers.apiServer.stop();
}
