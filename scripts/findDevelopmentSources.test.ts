import { findDevelopmentSources } from './findDevelopmentSources';

test.each([
  '/dev/fakes/fakeDevice.ts',
  '/test/renderApp.tsx',
  '/e2e/scene.ts',
  '/bench/index.ts',
  '/src/domain/status.test.ts',
])('reports %s', (source) => {
  expect(findDevelopmentSources(['/index.ts', source])).toEqual([source]);
});

test.each(['/src/device/device.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (source) => {
    expect(findDevelopmentSources(['/index.ts', source])).toEqual([]);
  },
);

test('rejects paths that are not relative to the project root', () => {
  expect(() => findDevelopmentSources(['/home/certday/index.ts'])).toThrow(
    'Unrecognized source paths',
  );
});
