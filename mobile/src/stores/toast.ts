import { debounce } from 'es-toolkit';
import { create } from 'zustand';

const TOAST_MS = 4000;

export const useToast = create<{ text: string | null }>(() => ({ text: null }));

const hideSoon = debounce(() => useToast.setState({ text: null }), TOAST_MS);

export function showToast(text: string): void {
  useToast.setState({ text });
  hideSoon();
}
