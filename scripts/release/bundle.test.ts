import { findCreditViolations, findSizeViolations, findSourceViolations } from './bundle';

function createBundle({ sourcePaths = [], ...sizes } = {}) {
  return {
    bytecodeBytes: 4_000_000,
    assetBytes: 1_500_000,
    sourcePaths: ['/src/App.tsx', ...sourcePaths],
    ...sizes,
  };
}

describe('findSizeViolations', () => {
  it('accepts sizes equal to the maximums', () => {
    expect(findSizeViolations(createBundle())).toEqual([]);
  });

  it.each([
    [{ bytecodeBytes: 4_000_001 }, 'bytecodeBytes 4000001 exceeds the maximum of 4000000'],
    [{ assetBytes: 1_500_001 }, 'assetBytes 1500001 exceeds the maximum of 1500000'],
  ])('reports %j', (sizes, expectedViolation) => {
    expect(findSizeViolations(createBundle(sizes))).toEqual([expectedViolation]);
  });
});

describe('findSourceViolations', () => {
  it.each(['/dev/fakes/fakeClock.ts', '/test/support/renderApp.tsx', '/src/App.test.tsx'])(
    'reports %s',
    (sourcePath) => {
      expect(findSourceViolations(createBundle({ sourcePaths: [sourcePath] }))).toEqual([
        `the bundle contains the development file ${sourcePath}`,
      ]);
    },
  );

  it('accepts a dev directory inside a package', () => {
    const bundle = createBundle({ sourcePaths: ['/node_modules/expo/dev/index.js'] });

    expect(findSourceViolations(bundle)).toEqual([]);
  });

  it('reports a source map with another path format', () => {
    expect(findSourceViolations({ sourcePaths: ['src/App.tsx'] })).toEqual([
      'the source map does not list /src/App.tsx',
    ]);
  });
});

describe('findCreditViolations', () => {
  it('reports a nested scoped package that has no credit', () => {
    const bundle = createBundle({
      sourcePaths: ['/node_modules/expo/index.js', '/node_modules/expo/node_modules/@a/b/index.js'],
    });

    expect(findCreditViolations(bundle, ['expo'])).toEqual([
      'package @a/b has no credit; add it to TRANSITIVE_PACKAGE_DIRECTORIES',
    ]);
  });
});
