import { expect, test } from 'vitest';
import { createScanLoop } from './scan-loop';

const stored = (value) => async () => ({ kind: 'stored', scan: { value } });
const asking = (kind, value) => async () => ({ kind, pending: { value, line: null } });

function startLoop() {
  const events = [];
  const loop = createScanLoop((sound) => events.push(sound));
  const sequel = {
    onStored: ({ value }) => events.push(`show ${value}`),
    onDriver: ({ name }) => events.push(name),
  };
  const asked = () => loop.questions.get().map(({ prompt }) => `${prompt.kind} ${prompt.pending?.value}`);
  return {
    loop,
    events,
    asked,
    take: (step) => loop.take(step, sequel),
    first: () => loop.questions.get()[0],
  };
}

test('the beep comes after the store and before anything is shown', async () => {
  const { take, events } = startLoop();
  await take(async () => {
    await new Promise((resume) => setTimeout(resume));
    events.push('on disk');
    return stored('A')();
  });
  expect(events).toEqual(['on disk', 'success', 'show A']);
});

test('later scans leave a question unanswered, and the same question is asked once', async () => {
  const { take, events, asked } = startLoop();
  for (const step of [
    asking('duplicate', 'A'),
    stored('B'),
    asking('duplicate', 'A'),
    asking('unmanifested', 'C'),
  ])
    await take(step);
  expect(asked()).toEqual(['duplicate A', 'unmanifested C']);
  expect(events).toEqual(['duplicate', 'success', 'show B', 'duplicate', 'unmanifested']);
});

test('a further question about the same cargo comes before the others', async () => {
  const { loop, take, asked, first, events } = startLoop();
  await take(asking('hold', 'A'));
  await take(asking('unmanifested', 'B'));
  await loop.answer(first(), asking('duplicate', 'A'));
  expect(asked()).toEqual(['duplicate A', 'unmanifested B']);
  await loop.answer(first(), stored('A'));
  expect(asked()).toEqual(['unmanifested B']);
  expect(events.slice(-2)).toEqual(['success', 'show A']);
});

test('each scan that could not be stored sounds the error and is kept for another try', async () => {
  const { loop, take, events, first } = startLoop();
  let diskFull = true;
  const scan = (value) => () => (diskFull ? Promise.reject(new Error('Disk full')) : stored(value)());
  await take(scan('A'));
  await take(scan('B'));
  diskFull = false;
  while (first()) await loop.answer(first(), first().prompt.step);
  expect(events).toEqual(['error', 'error', 'success', 'show A', 'success', 'show B']);
});
