packages: [apps/*, packages/*, proving]
nodeLinker: hoisted
engineStrict: true
overrides:
  # The next major of each declares Node 22.
  'xml2js>sax': ^1.4.1
  'light-my-request>cookie': ^1.0.2
  'eslint>file-entry-cache': ^8.0.0
onlyBuiltDependencies: [better-sqlite3-multiple-ciphers]
patchedDependencies:
  # Deletes the browser's database when it cannot take hold of the files, as during a reload.
  '@evolu/sqlite-wasm@2.2.4': patches/@evolu__sqlite-wasm@2.2.4.patch
  # On Android, scanning stalls after an empty frame and each remount leaks a decoder (both fixed in 58.0.9).
  # Each remount also leaks the camera's view, which the activity keeps with its torch setting.
  expo-camera@57.0.6: patches/expo-camera@57.0.6.patch
  # Keeps every address that was ever shown, and each scan has an address of its own.
  expo-router@57.0.32: patches/expo-router@57.0.32.patch
