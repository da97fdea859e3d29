import { exponentialBuckets, Gauge, Histogram } from 'prom-client';

const seconds = exponentialBuckets(0.0005, 2, 15);

export const metrics = {
  connections: new Gauge({ name: 'linnet_connections', help: 'Open sockets' }),
  sendSeconds: new Histogram({
    name: 'linnet_send_seconds',
    help: 'Time from accepting a message to its commit',
    buckets: seconds,
  }),
  batchSize: new Histogram({
    name: 'linnet_send_batch_size',
    help: 'Messages written by one transaction',
    buckets: exponentialBuckets(1, 2, 10),
  }),
  poolWaitSeconds: new Histogram({
    name: 'linnet_pool_wait_seconds',
    help: 'Time spent waiting for a database connection',
    buckets: seconds,
  }),
};
