import { isDevelopmentSource } from './check-bundles';

test.each([
  ['/dev/FakePush.ts', true],
  ['../dev/emulator-client.ts', true],
  ['/frontend/test/support/render-app.tsx', true],
  ['/frontend/src/App.tsx', false],
  ['/node_modules/some-package/dev/index.js', false],
])('isDevelopmentSource(%s) is %s', (sourcePath, expected) => {
  expect(isDevelopmentSource(sourcePath)).toBe(expected);
});
