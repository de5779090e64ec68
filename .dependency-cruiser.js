/** Lowest first. A module may call those in earlier layers, and may read any module's tables. */
const LAYERS = [
  ['files', 'activity', 'notifications'],
  ['people'],
  ['signIn', 'imports'],
  ['recognition'],
  ['certificates'],
  ['catalog'],
  ['assessments'],
  ['progress'],
  ['approvals'],
  ['enrollments'],
  ['attempts'],
  ['sessions', 'community'],
  ['video', 'calendar', 'reports', 'mail'],
  ['home', 'system'],
  ['administration'],
];

const inModules = names => `^server/src/modules/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    ...LAYERS.flatMap((layer, level) =>
      layer.map(module =>
        forbid(
          'modules-call-downward',
          { path: inModules([module]) },
          {
            path: '^server/src/modules/',
            pathNot: [inModules([module, ...LAYERS.slice(0, level).flat()]), '/tables\\.ts$'],
          },
        ),
      ),
    ),
    forbid(
      'platform-knows-no-module',
      { path: '^server/src/platform/' },
      { path: '^server/src/modules/' },
    ),
    forbid(
      'core-stands-alone',
      { path: '^core/' },
      { pathNot: '^core/|^node_modules/(zod|moment|markdown-it)' },
    ),
    forbid('app-uses-the-api', { path: '^app/' }, { path: '^server/' }),
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
