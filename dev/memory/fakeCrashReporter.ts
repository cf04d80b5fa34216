import type { CrashReporter } from '@/services/services';

type CrashReporterCall = { method: 'record'; error: Error } | { method: 'log'; message: string };

export class FakeCrashReporter implements CrashReporter {
  readonly calls: CrashReporterCall[] = [];

  record(error: Error): void {
    this.calls.push({ method: 'record', error });
  }

  log(message: string): void {
    this.calls.push({ method: 'log', message });
  }
}
