import { useCallback, useEffect, useRef, useState } from 'react';

import type { LongTaskOptions, Progress } from '@/actions/storage/longTask';
import { useRuntime } from '@/contexts/RuntimeContext';
import { FormatError, type FormatProblem } from '@/domain/formats/formatError';
import { reportError } from '@/services/reportError';

type LongTaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress?: Progress }
  | { status: 'done'; result: Result }
  /** `problem` is undefined after an I/O error. */
  | { status: 'failed'; problem?: FormatProblem };

interface LongTask<Result> {
  state: LongTaskState<Result>;
  /** Resolves to undefined if the task fails or is aborted, or if one is already running. */
  startTask: (runTask: (options: LongTaskOptions) => Promise<Result>) => Promise<Result | undefined>;
  abortTask: () => void;
}

/** Holds the state of one import or export at a time, and aborts it on unmount. */
export function useLongTask<Result>(): LongTask<Result> {
  const { services } = useRuntime();
  const [state, setState] = useState<LongTaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  const startTask: LongTask<Result>['startTask'] = useCallback(
    async (runTask) => {
      if (controllerRef.current) return undefined;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setState({ status: 'running' });
      try {
        const result = await runTask({
          signal,
          onProgress: (progress) => setState({ status: 'running', progress }),
        });
        setState({ status: 'done', result });
        return result;
      } catch (error) {
        if (signal.aborted) {
          setState({ status: 'idle' });
        } else if (error instanceof FormatError) {
          setState({ status: 'failed', problem: error.problem });
        } else {
          reportError(services, error);
          setState({ status: 'failed' });
        }
        return undefined;
      } finally {
        controllerRef.current = null;
      }
    },
    [services],
  );
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => abortTask, [abortTask]);

  return { state, startTask, abortTask };
}
