const NOT_TESTS = '\\.test\\.tsx?$';

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', 'Each file can be understood from what it imports.', {}, { circular: true }),
    forbid(
      'resolvable',
      'An import that cannot be followed would escape every other rule.',
      {},
      { couldNotResolve: true },
    ),
    forbid(
      'core-is-pure',
      'Core runs on Node and on Hermes, and knows no other workspace.',
      { path: '^core/' },
      { pathNot: '^core/|node_modules/(typebox|libphonenumber-js)/' },
    ),
    forbid(
      'features-meet-at-index',
      'A server feature uses another only through its index.ts.',
      { path: '^server/src/features/([^/]+)/' },
      { path: '^server/src/features/[^/]+/', pathNot: '^server/src/features/($1/|[^/]+/index\\.ts$)' },
    ),
    forbid(
      'commands-use-index',
      'Commands and the demo use a feature only through its index.ts.',
      { path: '^server/src/(commands|demo)/' },
      { path: '^server/src/features/', pathNot: '/index\\.ts$' },
    ),
    forbid(
      'plumbing-knows-no-feature',
      'Features plug into the HTTP layer and the infrastructure, never the other way.',
      { path: '^server/src/(http|infra|platforms)/' },
      { path: '^server/src/(features|commands|demo)/' },
    ),
    forbid(
      'platforms-know-no-database',
      'A connector only translates.',
      { path: '^server/src/platforms/' },
      { path: '^server/src/infra/(?!outbound|address-guard)|node_modules/(pg|kysely)/' },
    ),
    forbid(
      'platforms-stand-alone',
      'A platform is one folder.',
      { path: '^server/src/platforms/([^/]+)/' },
      { path: '^server/src/platforms/[^/]+/', pathNot: '^server/src/platforms/$1/' },
    ),
    forbid(
      'only-the-demo-uses-the-sandbox',
      'A real installation holds no simulator.',
      { path: '^server/', pathNot: '^server/src/(demo/(?!marker)|commands/demo\\.ts)' },
      { path: '^sandbox/' },
    ),
    forbid(
      'simulators-are-independent',
      "A simulator shares nothing with the server, so that each catches the other's mistakes.",
      { path: '^sandbox/' },
      { path: '^(server|core)/' },
    ),
    forbid(
      'clients-use-only-core',
      'The clients reach the server over HTTP.',
      { path: '^(app|backoffice)/' },
      { path: '^(server|sandbox|app|backoffice)/', pathNot: '^$1/' },
    ),
    forbid(
      'clients-take-only-types-from-the-contract',
      'The schemas would add to the bundles.',
      { path: '^(app|backoffice)/' },
      { path: '^core/src/api/', dependencyTypesNot: ['type-only', 'pre-compilation-only'] },
    ),
  ],
  options: {
    exclude: NOT_TESTS,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      extensions: ['.ts', '.tsx', '.js', '.json', '.d.ts'],
    },
  },
};
