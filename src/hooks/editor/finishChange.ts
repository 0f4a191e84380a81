import { invalidateOperations } from '../../services/api/queryCache';
import { showToast } from '../../services/toasts';

/** A mutation awaits this, so that its form closes onto a list that already shows the change. */
export async function finishChange(
  message: string,
  staleOperations: Parameters<typeof invalidateOperations>,
): Promise<void> {
  await invalidateOperations(...staleOperations);
  showToast(message);
}
