import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export const SCREENS = {
  handheld: { width: 320, height: 533 },
  phone: { width: 412, height: 915 },
  desk: { width: 1280, height: 800 },
};

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const program = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!program) throw new Error('No Chromium is on PATH. Install it, or set CHROMIUM to its program file.');
  return program;
}

/** Starts a browser that makes no calls of its own, and whose camera films `cameraFile`. */
export function chromiumOptions(cameraFile: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFile}`,
    ],
  };
}
