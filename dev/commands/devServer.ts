import { runUntilStopped } from '@linnet/server/process/runUntilStopped';
import { readDevSettings } from '../server/devServer';
import { startSampleApi } from './sampleApi';

runUntilStopped(async () => {
  const api = await startSampleApi(readDevSettings());
  console.log(`The dev API is at ${api.url}. It takes "test:<email>" as a Google ID token.`);
  console.log(`@${api.answerer} reads, types and answers.`);
  return api;
});
