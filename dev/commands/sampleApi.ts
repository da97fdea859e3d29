import type { Running } from '@linnet/server/process/listen';
import { startAnsweringPerson } from '../samples/answeringPerson';
import { seedSamples } from '../samples/seedSamples';
import { prepareDevParts, startDevServer, type DevSettings } from '../server/devServer';

export interface SampleApi extends Running {
  /** The username of the sample person who answers. */
  answerer: string | null;
}

/** The dev API, with the sample people in it. */
export async function startSampleApi(settings: DevSettings): Promise<SampleApi> {
  await seedSamples(await prepareDevParts(settings));
  const server = await startDevServer(settings);
  const answerer = await startAnsweringPerson(server.url);
  return {
    url: server.url,
    answerer: answerer.username,
    close() {
      answerer.stop();
      return server.close();
    },
  };
}
