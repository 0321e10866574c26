/** Wraps fake storage so that a chosen step fails, or ends the process. */
import type { FakeStorage } from '../../../../test/support/testStore';

export interface InjectedFailure {
  /** Storage calls that succeed before the failure. */
  stepIndex: number;
  /** Consecutive calls that fail. Infinity is a crash. */
  failureCount: number;
  /** How much of the first failing call takes effect. */
  effect: 'none' | 'partial' | 'complete';
  /** When set, file operations keep working and are not counted. */
  isKeyValueOnly?: boolean;
}

type Operation = (...parameters: unknown[]) => Promise<unknown>;

export class UnreliableStorage {
  readonly dependencies: FakeStorage;
  private failure: InjectedFailure | null = null;
  private stepCount = 0;

  constructor(private readonly storage: FakeStorage) {
    this.dependencies = {
      keyValueStorage: this.wrapOperations(storage.keyValueStorage),
      fileSystem: this.wrapOperations(storage.fileSystem),
    };
  }

  scheduleFailure(failure: InjectedFailure): void {
    this.failure = failure;
    this.stepCount = 0;
  }

  /** Every later call fails without effect, as if the process had been killed. */
  terminateProcess(): void {
    this.scheduleFailure({
      stepIndex: 0,
      failureCount: Infinity,
      effect: 'none',
    });
  }

  private wrapOperations<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, name: string) => {
        const member = Reflect.get(target, name);
        return typeof member === 'function'
          ? (...parameters: unknown[]) =>
              this.runStep(name, member.bind(target), parameters)
          : member;
      },
    });
  }

  private async runStep(
    name: string,
    runOperation: Operation,
    parameters: unknown[],
  ): Promise<unknown> {
    const { failure } = this;
    if (failure?.isKeyValueOnly && name in this.storage.fileSystem) {
      return runOperation(...parameters);
    }
    const failureIndex = this.stepCount - (failure?.stepIndex ?? Infinity);
    this.stepCount += 1;
    if (!failure || failureIndex < 0 || failureIndex >= failure.failureCount) {
      return runOperation(...parameters);
    }
    if (failureIndex === 0 && failure.effect === 'complete') {
      await runOperation(...parameters);
    }
    if (failureIndex === 0 && failure.effect === 'partial') {
      await this.applyPartialEffect(name, parameters);
    }
    throw new Error(`Injected failure in ${name}`);
  }

  private async applyPartialEffect(
    name: string,
    parameters: unknown[],
  ): Promise<void> {
    const { fileSystem, keyValueStorage } = this.storage;
    if (name === 'copyFile' || name === 'appendBytes') {
      const path = name === 'copyFile' ? parameters[1] : parameters[0];
      await fileSystem.appendBytes(path as string, new Uint8Array(1));
    }
    if (name === 'setMany') {
      const entries = Object.entries(parameters[0] as Record<string, string>);
      await keyValueStorage.setMany(Object.fromEntries(entries.slice(0, 1)));
    }
  }
}
