import type { Driver } from '@port-tally/domain';
import { Listeners, type Live, type ScanOutcome, type ScanPrompt, type ScanView } from '@port-tally/sync';
import type { Outcome } from '@/shared/device/feedback';

/** One call to the store: a scan, or the answer to a question about one. */
export type Step = () => Promise<ScanOutcome>;

/** What the screen that began a scan does once it is stored, however many questions come between. */
export interface Sequel {
  onStored(scan: ScanView): void;
  onDriver(driver: Driver): void;
}

export interface Question {
  id: number;
  prompt: ScanPrompt | { kind: 'failed'; failure: unknown; step: Step };
  sequel: Sequel;
}

interface ScanLoop {
  /** Unanswered, oldest first. Tallying goes on behind them, so the trigger never answers one. */
  questions: Live<Question[]>;
  take(step: Step, sequel: Sequel): Promise<void>;
  answer(question: Question, step: Step): Promise<void>;
  dismiss(question: Question): void;
  dismissAll(): void;
}

const SOUNDS: Record<ScanOutcome['kind'] | 'failed', Outcome> = {
  stored: 'success',
  'driver-stored': 'success',
  duplicate: 'duplicate',
  hold: 'hold',
  unmanifested: 'unmanifested',
  'choose-line': 'unmanifested',
  'driver-name': 'unmanifested',
  'unreadable-licence': 'error',
  empty: 'error',
  failed: 'error',
};

/** Pulling the trigger again on the same label must not pile up the same question. */
function subjectOf({ id, prompt }: Question): string {
  if (prompt.kind === 'failed') return String(id);
  if ('pending' in prompt) return `${prompt.kind} ${prompt.pending.line?.id} ${prompt.pending.value}`;
  return prompt.kind === 'driver-name' ? prompt.licenceIdHash : prompt.kind;
}

export function createScanLoop(signal: (outcome: Outcome) => void): ScanLoop {
  const watchers = new Listeners();
  let questions: Question[] = [];
  let asked = 0;

  function show(next: Question[]): void {
    questions = next;
    watchers.tell();
  }

  /** Stores, then sounds, and only then lets anything be drawn. */
  async function run(step: Step, sequel: Sequel): Promise<Question | null> {
    const outcome = await step().catch((failure: unknown) => ({ kind: 'failed', failure, step }) as const);
    signal(SOUNDS[outcome.kind]);
    if (outcome.kind === 'stored') sequel.onStored(outcome.scan);
    else if (outcome.kind === 'driver-stored') sequel.onDriver(outcome.driver);
    else if (outcome.kind !== 'empty') return { id: ++asked, prompt: outcome, sequel };
    return null;
  }

  return {
    questions: { get: () => questions, subscribe: watchers.add },
    async take(step, sequel) {
      const raised = await run(step, sequel);
      if (raised && !questions.map(subjectOf).includes(subjectOf(raised))) show([...questions, raised]);
    },
    async answer(question, step) {
      const followUp = await run(step, question.sequel);
      show(questions.flatMap((each) => (each === question ? (followUp ?? []) : each)));
    },
    dismiss: (question) => show(questions.filter((each) => each !== question)),
    dismissAll: () => show([]),
  };
}
