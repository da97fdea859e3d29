import { runUntilStopped } from '@linnet/server/process/runUntilStopped';
import { startDevServer } from './devServer';

// The dev API with no sample people: what each process runs when there are several WORKERS.
runUntilStopped(startDevServer);
