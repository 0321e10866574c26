/** Runs a backup or a restore with progress, cancellation and a message for the user. */
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../context/DependencyContext';
import {
  describeBackupError,
  describeBackupResult,
  describeRestoreResult,
} from '../domain/backup/backupMessages';
import { useAppDispatch } from '../store/hooks';
import { backUpJournal, restoreBackup } from '../store/journal/backupThunks';
import type { ProgressOptions } from '../types/backup';

type BackupTaskKind = 'backup' | 'restore';

export interface BackupTask {
  kind: BackupTaskKind;
  isRunning: boolean;
  /** False while any screen runs a task: a second backup would overwrite the file being shared. */
  canStart: boolean;
  progress: number;
  /** Null until a task finishes, and after the user dismisses a system sheet. */
  resultMessage: string | null;
  errorMessage: string | null;
  startTask(kind: BackupTaskKind): void;
  abortTask(): void;
  clearResult(): void;
}

const MUTATION_KEY = ['backupTask'];

export function useBackupTask(): BackupTask {
  const { sharing, documentPicker, fileSystem } = useDevice();
  const dispatch = useAppDispatch();
  const abortControllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const runningTaskCount = useIsMutating({ mutationKey: MUTATION_KEY });

  async function runBackup(options: ProgressOptions): Promise<string | null> {
    const result = await dispatch(backUpJournal(sharing, options));
    return result && describeBackupResult(result);
  }

  async function runRestore(options: ProgressOptions): Promise<string | null> {
    const path = await documentPicker.pickZipFile();
    if (path === null) {
      return null;
    }
    try {
      return describeRestoreResult(
        await dispatch(restoreBackup(path, options)),
      );
    } finally {
      // A temporary copy that cannot be deleted must not mask the restore's result.
      await fileSystem.deletePath(path).catch(() => undefined);
    }
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (kind: BackupTaskKind) => {
      abortControllerRef.current = new AbortController();
      const options: ProgressOptions = {
        signal: abortControllerRef.current.signal,
        onProgress: fraction => setPercent(Math.floor(100 * fraction)),
      };
      return kind === 'backup' ? runBackup(options) : runRestore(options);
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    kind: mutation.variables ?? 'backup',
    isRunning: mutation.isPending,
    canStart: runningTaskCount === 0,
    progress: percent / 100,
    resultMessage: mutation.data ?? null,
    errorMessage: mutation.isError ? describeBackupError(mutation.error) : null,
    startTask: kind => {
      setPercent(0);
      mutation.mutate(kind);
    },
    abortTask: () => abortControllerRef.current?.abort(),
    clearResult: mutation.reset,
  };
}
