import { play } from './play';

// Plays each seed that it is sent, and sends back the outcome.

process.on('message', (seed: number) => {
  void play(seed).then(({ steps, ...outcome }) => process.send?.(outcome));
});
process.on('disconnect', () => process.exit());
process.send?.('ready');
