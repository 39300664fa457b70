packages: [apps/*, packages/*, proving]
nodeLinker: hoisted
engineStrict: true
overrides:
  # The next major of each declares Node 22.
  'xml2js>sax': ^1.4.1
  'light-my-request>cookie': ^1.0.2
  'eslint>file-entry-cache': ^8.0.0
onlyBuiltDependencies: [better-sqlite3-multiple-ciphers]
