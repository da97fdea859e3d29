import { useMutation } from '@tanstack/react-query';
import { errorText } from '@/services/errors';
import { showToast } from '@/stores/toast';

/** Work that a tap starts. If it fails, a toast says why. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
): { run: (input: Input) => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: (error) => showToast(errorText(error)),
  });
  return { run: mutate, busy: isPending };
}
