import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '../domain/progress';

/** The longest that a task holds the JavaScript thread, give or take one chunk. */
const TIME_SLICE_MS = 40;

interface TaskProgress {
  /** From 0 to 1. Null when idle, and during the first time slice so that short tasks do not flash. */
  progress: number | null;
  /** Resolves to undefined when a later task, or leaving the screen, cancels this one. */
  runTask: <TResult>(
    task: (onProgress: ProgressListener) => Promise<TResult>,
  ) => Promise<TResult | undefined>;
}

class TaskCancelledError extends Error {}

/** Runs one long task at a time, pausing it so that the screen can render and respond. */
export function useTaskProgress(): TaskProgress {
  const [progress, setProgress] = useState<number | null>(null);
  const currentTask = useRef<object | null>(null);
  useEffect(
    () => () => {
      currentTask.current = null;
    },
    [],
  );

  const runTask: TaskProgress['runTask'] = async (task) => {
    const token = {};
    currentTask.current = token;
    let sliceStartMs = performance.now();
    try {
      return await task(async (fraction) => {
        if (currentTask.current !== token) throw new TaskCancelledError();
        if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
        setProgress(fraction);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = performance.now();
      });
    } catch (error) {
      if (error instanceof TaskCancelledError) return undefined;
      throw error;
    } finally {
      if (currentTask.current === token) setProgress(null);
    }
  };

  return { progress, runTask };
}
