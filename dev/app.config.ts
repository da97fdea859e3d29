// Lets this file import other TypeScript files.
import 'tsx/cjs';

export { default } from '@linnet/mobile/app.config';
