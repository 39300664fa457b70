import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { InvalidArgumentError, program } from 'commander';
import type { Outcome } from './play';

interface Options {
  from: number;
  seeds: number;
  workers: number;
  steps?: boolean;
  json?: boolean;
}

const PROGRESS_EVERY = 100;
/** Nearly all of a seed dies young, and every core already has a worker. */
const LEAN_HEAP = ['--min-semi-space-size=32', '--max-semi-space-size=32', '--single-threaded-gc'];

function wholeNumberFrom(least: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= least) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} up.`);
  };
}

async function playInWorkers(
  { from, seeds, workers }: Options,
  take: (outcome: Outcome) => void,
): Promise<void> {
  let next = from;
  const work = async (): Promise<void> => {
    const worker = fork(new URL('worker.ts', import.meta.url), {
      execArgv: [...process.execArgv, ...LEAN_HEAP],
    });
    let playing = next;
    worker.on('message', (message: Outcome | 'ready') => {
      if (message !== 'ready') take(message);
      if (next < from + seeds) worker.send((playing = next++));
      else worker.disconnect();
    });
    await once(worker, 'exit');
    if (worker.exitCode !== 0) throw new Error(`A worker died while playing seed ${playing}`);
  };
  await Promise.all(Array.from({ length: Math.min(workers, seeds) }, work));
}

async function playAloud({ from, seeds }: Options, take: (outcome: Outcome) => void): Promise<void> {
  const { play } = await import('./play');
  for (let seed = from; seed < from + seeds; seed += 1) {
    const outcome = await play(seed);
    console.log(`Seed ${seed}\n${outcome.steps.join('\n')}`);
    take(outcome);
  }
}

async function simulate(options: Options): Promise<void> {
  const totals = { seeds: 0, writes: 0, lost: 0, doubled: 0, diverged: 0 };
  const inWords = (): string =>
    Object.entries(totals)
      .map(([name, count]) => `${count} ${name}`)
      .join(', ');
  let firstFailing = Infinity;

  await (options.steps ? playAloud : playInWorkers)(options, ({ seed, writes, faults }) => {
    totals.seeds += 1;
    totals.writes += writes;
    for (const { kind, what } of faults) {
      totals[kind] += 1;
      firstFailing = Math.min(firstFailing, seed);
      console.error(`Seed ${seed} ${kind}: ${what}`);
    }
    if (totals.seeds % PROGRESS_EVERY === 0 && totals.seeds < options.seeds) console.error(inWords());
  });

  if (firstFailing < Infinity) {
    console.error(`To see its steps: npm run -s simulate -- --from ${firstFailing} --seeds 1 --steps`);
    process.exitCode = 1;
  }
  console.log(options.json ? JSON.stringify(totals) : inWords());
}

await program
  .name('simulate')
  .description('Plays seeded shifts full of faults, and checks that nothing is lost or counted twice.')
  .option('--from <seed>', 'the first seed', wholeNumberFrom(0), 1)
  .option('--seeds <count>', 'how many seeds to play', wholeNumberFrom(1), 200)
  .option(
    '--workers <count>',
    'how many processes to spread them over',
    wholeNumberFrom(1),
    availableParallelism(),
  )
  .option('--steps', "print each seed's steps")
  .option('--json', 'end with one line of JSON')
  .action(simulate)
  .parseAsync();
