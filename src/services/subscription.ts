export interface Subscription {
  remove(): void;
}

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Subscription {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
