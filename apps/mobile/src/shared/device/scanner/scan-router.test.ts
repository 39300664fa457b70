import { expect, it, vi } from 'vitest';
import { RANK, scanRouter } from './scan-router';

it('gives each scan to the top taker alone, over one subscription', () => {
  const stop = vi.fn();
  const start = vi.fn(() => stop);
  const router = scanRouter(start);
  const takers = [];
  const take = (name, rank) => router.take(rank, () => takers.push(name));

  // React runs a child's effects before its parent's, so the order of asking says little.
  const closeHome = take('home', RANK.screen);
  const closePrompt = take('prompt', RANK.prompt);
  const closeDetail = take('detail', RANK.screen);
  const closeLayout = take('layout', RANK.stray);
  for (const close of [closePrompt, closeDetail, closeHome, closeLayout]) {
    expect(stop).not.toHaveBeenCalled();
    router.deliver({ text: 'CRATE 1', source: 'hardware' });
    close();
  }

  expect(takers).toEqual(['prompt', 'detail', 'home', 'layout']);
  expect(start).toHaveBeenCalledOnce();
  expect(stop).toHaveBeenCalledOnce();
});
