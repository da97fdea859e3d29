import { create } from 'zustand';

interface AccountChoice {
  /** Set while the chooser is open. Null means cancelled. */
  answer?: (email: string | null) => void;
}

export const useAccountChoice = create<AccountChoice>(() => ({}));

export async function chooseAccount(): Promise<string | null> {
  const email = await new Promise<string | null>((answer) => useAccountChoice.setState({ answer }));
  useAccountChoice.setState({ answer: undefined });
  return email;
}
