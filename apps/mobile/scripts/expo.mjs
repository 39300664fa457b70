// Runs the Expo command with the given arguments, offline and without telemetry, in any shell.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

// Hermes ships no compiler for Linux on Arm.
if (process.argv[2] === 'export' && process.platform === 'linux' && process.arch === 'arm64') {
  process.argv.push('--no-bytecode');
}

createRequire(import.meta.url)('expo/bin/cli');
