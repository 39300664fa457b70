/** In a browser, photos and shared files never leave memory. */
export function sweepCache(): Promise<void> {
  return Promise.resolve();
}
