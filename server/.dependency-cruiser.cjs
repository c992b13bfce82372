module.exports = {
  forbidden: [
    { name: 'no-import-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-dev-code-in-production',
      severity: 'error',
      from: { path: '^(src|widget|website)/' },
      to: { path: '^(dev|test|benchmarks|scripts)/' },
    },
    {
      name: 'no-module-in-infrastructure',
      severity: 'error',
      from: { path: '^src/infrastructure/' },
      to: { path: '^src/modules/' },
    },
    {
      name: 'no-service-in-repository',
      severity: 'error',
      from: { path: '\\.repository\\.ts$' },
      to: { path: '\\.(service|routes)\\.ts$' },
    },
    {
      name: 'no-route-in-service',
      severity: 'error',
      from: { path: '\\.service\\.ts$' },
      to: { path: '\\.routes\\.ts$' },
    },
    {
      name: 'no-import-between-website-features',
      severity: 'error',
      from: { path: '^website/features/([^/]+)/' },
      to: { path: '^website/features/', pathNot: '^website/features/$1/' },
    },
    {
      name: 'no-feature-in-shared-website-code',
      severity: 'error',
      from: { path: '^website/(api|components|i18n|shell|theme)/' },
      to: { path: '^website/features/' },
    },
    { name: 'no-server-code-in-website', severity: 'error', from: { path: '^website/' }, to: { path: '^src/' } },
  ],
  options: { doNotFollow: { path: 'node_modules' }, exclude: { path: '/generated/' }, tsPreCompilationDeps: true },
};
