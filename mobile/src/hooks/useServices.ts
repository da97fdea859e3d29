import type { Services } from '@/services/services';
import { useEngine } from './EngineProvider';

export function useServices(): Services {
  return useEngine().services;
}
