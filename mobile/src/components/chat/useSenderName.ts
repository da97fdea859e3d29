import { useAccount } from '@/hooks/useAccount';
import { useUsers } from '@/hooks/useUser';
import { personName } from '@/wording/names';

export function useSenderName(uid: string): string {
  const [user] = useUsers([uid]);
  return useAccount().uid === uid ? 'You' : personName(user);
}
