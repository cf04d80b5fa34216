import type { Runtime } from '@/actions/runtime';
import { reportError } from '@/services/reportError';
import type { ExternalFile } from '@/services/services';
import type { ImportRequest } from '@/stores/importStore';

/** Removes `request` and deletes the app's temporary copies of its files. */
export function closeImportRequest({ importStore, services }: Runtime, request: ImportRequest): void {
  importStore.setState(({ requests }) => ({ requests: requests.filter(({ id }) => id !== request.id) }));
  for (const file of request.files) file.dispose().catch((error: unknown) => reportError(services, error));
}

export function closeAllImportRequests(runtime: Runtime): void {
  for (const request of runtime.importStore.getState().requests) closeImportRequest(runtime, request);
}

/** Replaces a request that is only being previewed, and queues behind one that is being imported. */
export function openImportRequest(runtime: Runtime, files: readonly ExternalFile[]): void {
  const { requests, isImporting } = runtime.importStore.getState();
  runtime.importStore.setState({ requests: [...requests, { id: runtime.services.generateId(), files }] });
  if (!isImporting) for (const request of requests) closeImportRequest(runtime, request);
}
