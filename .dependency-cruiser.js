/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'source-imports-no-stand-in',
      severity: 'error',
      from: { path: '^(apps|packages)/[^/]+/src/' },
      to: { path: '^((apps|packages)/[^/]+/(dev|test|scripts)|e2e|bench)/' },
    },
    {
      name: 'source-imports-no-development-dependency',
      severity: 'error',
      from: { path: '^(apps|packages)/[^/]+/src/' },
      to: { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'apps-are-independent',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'core-imports-no-app',
      severity: 'error',
      from: { path: '^packages/core/' },
      to: { path: '^apps/' },
    },
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^packages/core/src/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'activities-import-no-skills',
      comment: "The web app's first page loads the activities.",
      severity: 'error',
      from: { path: '^packages/core/src/catalog/(activit|data/sectors/)' },
      to: { path: '^packages/core/src/catalog/(data/)?skill', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'shared-layers-import-no-feature',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/(ui|lib|db|http|adapters)/' },
      to: { path: '^apps/[^/]+/src/features/' },
    },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: { path: '^apps/server/src/', pathNot: '^apps/server/src/(main\\.ts|cli/|adapters/)' },
      to: { path: '^apps/server/src/adapters/' },
    },
    { name: 'no-module-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-feature-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^apps/[^/]+/src/features/[^/]+$' },
      to: { path: '^apps/[^/]+/src/features/[^/]+$', circular: true },
    },
    {
      name: 'feature-subdirectories-are-private',
      comment: 'no-feature-cycles cannot see a cycle that enters a feature through a subdirectory.',
      severity: 'error',
      from: { path: '^(apps/[^/]+/src/features/[^/]+)/' },
      to: { path: '^apps/[^/]+/src/features/[^/]+/[^/]+/', pathNot: '^$1/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|dist-native|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
