function loadApiUrl(scriptURL) {
  jest.resetModules();
  require('react-native').NativeModules.SourceCode.getConstants = () => ({scriptURL});
  return require('../../src/services/apiUrl').apiUrl;
}

test.each([
  ['a simulator or USB device', 'http://localhost:8081/index.bundle', 'http://localhost:3000'],
  ['an Android emulator', 'http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:3000'],
  ['an iPhone on the LAN', 'http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:3000'],
])("uses Metro's host on %s", (_device, scriptUrl, expectedUrl) => {
  expect(loadApiUrl(scriptUrl)).toBe(expectedUrl);
});

test('names the missing setting when the bundle is embedded', () => {
  expect(() => loadApiUrl('file:///Otterlane.app/main.jsbundle')).toThrow(
    'OTTERLANE_API_URL is required',
  );
});
