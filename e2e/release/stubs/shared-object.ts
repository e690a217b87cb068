import { EventEmitter } from 'node:events';

/** The base class of Expo's modules and of the objects that they share with JavaScript. */
export class SharedObject {
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  addListener(name: string, listener: (payload: unknown) => void) {
    this.emitter.on(name, listener);
    return { remove: () => void this.emitter.off(name, listener) };
  }
  emit(name: string, payload: unknown): void {
    this.emitter.emit(name, payload);
  }
  release(): void {
    this.emitter.removeAllListeners();
  }
}
