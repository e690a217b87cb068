import { useShowError } from '@/components/form/useShowError';
import { openHostedPage } from '@/services/account/openHostedPage';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that opens a page of the server, or shows why it could not. */
export function useOpenHostedPage(): (path: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  return (path) => dispatch(openHostedPage(path)).catch(showError);
}
