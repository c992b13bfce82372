function forbidImport(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath }, to };
}

// Imports point one way: navigation → features → domains → components → infrastructure → styles.
module.exports = {
  forbidden: [
    forbidImport('no-import-cycle', '^src/', { circular: true }),
    forbidImport('no-dev-code-in-app', '^(src/|index)', { path: '^(dev|test|e2e|server)/' }),
    forbidImport('no-feature-in-feature', '^src/features/([^/]+)/', {
      path: '^src/features/',
      pathNot: '^src/features/$1/',
    }),
    forbidImport('no-upward-import-in-features', '^src/features/', { path: '^src/(navigation/|[^/]+$)' }),
    forbidImport('no-upward-import-in-domains', '^src/domains/', { path: '^src/(navigation/|features/|[^/]+$)' }),
    forbidImport('no-upward-import-in-components', '^src/components/', {
      path: '^src/',
      pathNot: '^src/(components|infrastructure|styles)/',
    }),
    forbidImport('no-upward-import-in-infrastructure', '^src/infrastructure/', {
      path: '^src/',
      pathNot: '^src/(infrastructure|styles)/',
    }),
    forbidImport('no-upward-import-in-styles', '^src/styles/', { path: '^src/', pathNot: '^src/styles/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/generated/|\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
