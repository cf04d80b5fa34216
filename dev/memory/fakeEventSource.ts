import type { Unsubscribe } from '@/services/services';

export class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: Event): void {
    [...this.listeners].forEach((listener) => listener(event));
  }
}
