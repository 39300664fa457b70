import { describe, expect, it } from 'vitest';
import { SharedCommits } from './shared-commits';

function doubling() {
  const commits = [];
  const commit = async (jobs) => {
    if (jobs.includes(0)) throw new Error('Rolled back');
    commits.push(jobs);
    return jobs.map((job) => job * 2);
  };
  const shared = new SharedCommits({ commit, sizeOf: (job) => job, maxSize: 10 });
  return {
    commits,
    run: (jobs) => Promise.all(jobs.map((job) => shared.run(job).catch(({ message }) => message))),
  };
}

describe('shared commits', () => {
  it('joins waiting jobs up to the size limit, and gives each its own result', async () => {
    const { commits, run } = doubling();
    expect(await run([4, 6, 1, 25, 3])).toEqual([8, 12, 2, 50, 6]);
    expect(commits).toEqual([[4, 6], [1], [25], [3]]);
  });

  it('fails only the job at fault', async () => {
    const { commits, run } = doubling();
    expect(await run([1, 0, 2])).toEqual([2, 'Rolled back', 4]);
    expect(commits).toEqual([[1], [2]]);
  });
});
