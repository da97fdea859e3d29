import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** For what lives above the screens and must know which of them is showing. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
