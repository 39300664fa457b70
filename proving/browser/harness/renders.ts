import type { Page } from '@playwright/test';

/** The part of React's tree that its developer tools read. */
interface Fiber {
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** Fills with the number of components that each React commit rendered. Call it before the page loads. */
export async function countRenders(page: Page): Promise<number[]> {
  const commits: number[] = [];
  await page.exposeFunction('reportCommit', (components: number) => commits.push(components));
  await page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    function rendered(fiber: Fiber): number {
      let count = fiber.flags & PERFORMED_WORK;
      if (fiber.child === fiber.alternate?.child) return count;
      for (let child = fiber.child; child; child = child.sibling) count += rendered(child);
      return count;
    }
    const report = Reflect.get(window, 'reportCommit') as (components: number) => void;
    Reflect.set(window, '__REACT_DEVTOOLS_GLOBAL_HOOK__', {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_renderer: number, root: { current: Fiber }) => report(rendered(root.current)),
    });
  });
  return commits;
}
