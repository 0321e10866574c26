/** Tests how the queue treats aborted tasks. */
import assert from 'node:assert/strict';
import { it, mock } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { BoundedQueue } from '../BoundedQueue';

function startBlockingTask(queue, signal = new AbortController().signal) {
  let finishTask;
  const completion = new Promise(resolve => {
    finishTask = resolve;
  });
  queue.runTask(() => completion, signal);
  return finishTask;
}

async function enqueueAndAbort(queue, task) {
  const controller = new AbortController();
  const result = queue.runTask(task, controller.signal);
  controller.abort();
  await assert.rejects(result, { name: 'AbortError' });
}

it('never runs a task that is aborted while it waits', async () => {
  const queue = new BoundedQueue(1, 1);
  const finishTask = startBlockingTask(queue);
  const task = mock.fn();

  await enqueueAndAbort(queue, task);
  finishTask();
  await setImmediate();

  assert.equal(task.mock.callCount(), 0);
});

it('frees the capacity of an aborted task', async () => {
  const queue = new BoundedQueue(1, 1);
  startBlockingTask(queue);

  await enqueueAndAbort(queue, mock.fn());

  assert.doesNotThrow(() => queue.assertCapacity());
});

it('keeps the concurrency limit when a running task is aborted', async () => {
  const queue = new BoundedQueue(1, 1);
  const controller = new AbortController();
  startBlockingTask(queue, controller.signal);
  const nextTask = mock.fn();
  queue.runTask(nextTask, new AbortController().signal);

  controller.abort();
  await setImmediate();

  assert.equal(nextTask.mock.callCount(), 0);
});
