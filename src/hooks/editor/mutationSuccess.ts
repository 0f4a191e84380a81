import { invalidateOperations, type OperationName } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';

/** A mutation awaits this, so that its form closes onto a list that already shows the change. */
export async function invalidateAndNotify(
  message: string,
  operationNames: OperationName[],
): Promise<void> {
  await invalidateOperations(...operationNames);
  showToast(message);
}

/** For a record that any screen may show, such as an artist or a feed item. */
export function invalidateAllAndNotify(message: string): void {
  // Not awaited: a feed refetches every loaded page in turn.
  void queryClient.invalidateQueries();
  showToast(message);
}
