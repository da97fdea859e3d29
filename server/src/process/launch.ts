import cluster from 'node:cluster';
import { createServer } from 'node:http';
import { AggregatorRegistry, collectDefaultMetrics, register } from 'prom-client';
import { startServer, type ServerParts } from '../server';
import type { Settings } from '../settings';
import { listen, type Running } from './listen';
import { startWorkers } from './workers';

/** Starts as many servers as WORKERS says. Each worker runs `entry`, which must call this again. */
export async function launch(entry: string, parts: ServerParts): Promise<Running> {
  const { settings } = parts;
  await serveMetrics(settings);
  return cluster.isPrimary && settings.WORKERS > 1
    ? startWorkers(entry, settings)
    : startServer(parts);
}

async function serveMetrics({ METRICS_HOST, METRICS_PORT, WORKERS }: Settings): Promise<void> {
  if (METRICS_PORT === undefined) return;
  collectDefaultMetrics();
  // Made in workers too: that is what has them answer the primary.
  const aggregator = new AggregatorRegistry();
  if (cluster.isWorker) return;

  const server = createServer((_request, response) => {
    (WORKERS > 1 ? aggregator.clusterMetrics() : register.metrics()).then(
      (text) => response.setHeader('Content-Type', register.contentType).end(text),
      () => response.writeHead(503).end(),
    );
  });
  await listen(server.unref(), METRICS_HOST, METRICS_PORT, 'METRICS_');
}
