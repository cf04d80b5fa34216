import { MemoryFileStore, type FileContents } from '../memory/memoryFileStore';

/** Splits each operation into the steps that a device takes, so that a test can observe or fail each one. */
export class SteppingFileStore extends MemoryFileStore {
  /** Called before each step. If it throws, the operation stops half done. */
  onStep: () => void = () => {};

  override async writeFile(path: string, contents: FileContents): Promise<void> {
    for (const length of [0, Math.floor(contents.length / 2), contents.length]) {
      this.onStep();
      this.files.set(path, contents.slice(0, length));
    }
  }

  override async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.deleteFile(destinationPath);
    this.onStep();
    await super.moveFile(sourcePath, destinationPath);
  }

  override async deleteFile(path: string): Promise<void> {
    this.onStep();
    await super.deleteFile(path);
  }

  /** Returns every state in which the files would be if the process ended during `runOperation`. */
  async recordStates(runOperation: () => Promise<unknown>): Promise<Map<string, FileContents>[]> {
    const states: Map<string, FileContents>[] = [];
    this.onStep = () => void states.push(new Map(this.files));
    await runOperation();
    this.onStep = () => {};
    return [...states, new Map(this.files)];
  }

  /** Lets `stepCount` steps succeed and fails every later one, until the returned function is called. */
  failAfterSteps(stepCount: number): () => void {
    let remainingStepCount = stepCount;
    this.onStep = () => {
      if (remainingStepCount-- <= 0) throw new Error('no space left on device');
    };
    return () => {
      this.onStep = () => {};
    };
  }
}
