const TEST_FILE = '\\.test\\.tsx?$';
const PROJECT_DIRECTORY = '^(core|app|adapters|server|dev|test)/';

/** Source in `directory` may import only project files that match `allowedPath`. */
function restrictImports(directory, allowedPath) {
  return {
    name: `${directory}-imports`,
    severity: 'error',
    from: { path: `^${directory}/`, pathNot: TEST_FILE },
    to: { path: PROJECT_DIRECTORY, pathNot: allowedPath },
  };
}

module.exports = {
  forbidden: [
    restrictImports('core', '^core/'),
    restrictImports('app', '^(core|app)/'),
    restrictImports('server', '^(core|server)/'),
    restrictImports('adapters', '^(core|app/ports|adapters)/'),
    {
      name: 'features-are-independent',
      severity: 'error',
      from: { path: '^app/features/([^/]+)/' },
      to: { path: '^app/features/', pathNot: '^app/features/$1/' },
    },
    {
      name: 'phone-entry-imports',
      severity: 'error',
      from: { path: '^index\\.tsx?$' },
      to: { path: '^(server|dev|test)/' },
    },
    {
      name: 'core-is-platform-independent',
      severity: 'error',
      from: { path: '^core/', pathNot: TEST_FILE },
      to: { path: 'node_modules/(@?react|@reduxjs|fastify|pg/)' },
    },
    {
      name: 'phone-has-no-node-modules',
      severity: 'error',
      from: { path: '^(core|app|adapters)/', pathNot: TEST_FILE },
      // On the phone, "buffer" resolves to the npm package of that name.
      to: { dependencyTypes: ['core'], pathNot: '^buffer$' },
    },
    {
      name: 'no-runtime-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
