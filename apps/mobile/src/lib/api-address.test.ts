test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com/api/', 'https://example.com/api'],
  ['', null],
])('a phone build that is given "%s" uses %s', (given, used) => {
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: given });
  jest.isolateModules(() => expect(jest.requireActual('./api-address').API_ADDRESS).toBe(used));
});
