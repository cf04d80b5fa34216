import type { Runtime } from '@/actions/runtime';
import type { RecoveryNotice } from '@/domain/recovery/recoveryNotice';

export function addRecoveryNotice({ storageStore }: Runtime, notice: RecoveryNotice): void {
  storageStore.setState(({ recoveryNotices }) => ({ recoveryNotices: [...recoveryNotices, notice] }));
}

export function dismissRecoveryNotices({ storageStore }: Runtime, notices: readonly RecoveryNotice[]): void {
  storageStore.setState(({ recoveryNotices }) => ({
    recoveryNotices: recoveryNotices.filter((notice) => !notices.includes(notice)),
  }));
}
