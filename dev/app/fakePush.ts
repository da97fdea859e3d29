import type { Message } from '@linnet/protocol';
import { createPushGateway } from '@/services/pushGateway';
import type { Services } from '@/services/services';

export interface FakePush {
  createGateway: Services['createPushGateway'];
  /** Acts as if a push vendor had delivered the message. */
  receive(message: Message): void;
}

export function createFakePush(): FakePush {
  const handlers = new Set<(message: Message) => void>();
  return {
    createGateway: (putDevice) => ({
      ...createPushGateway(putDevice),
      onReceive(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    }),
    receive: (message) => handlers.forEach((handler) => handler(message)),
  };
}
