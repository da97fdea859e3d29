import { randomUUID } from 'node:crypto';
import { directChatId } from '@linnet/protocol';
import { Device } from '../fakes/device';
import { FaultyWire } from '../fakes/faultyWire';
import { signUp, type Client } from '../support/client';

const DEVICES_OF = { Ana: 2, Ben: 2, Cy: 1, Di: 1 };

export interface Person {
  /** A sign-in of its own that no fault touches, for the fresh fetches. */
  witness: Client;
  isDeleted: boolean;
}

export interface Written {
  messageId: string;
  chatId: string;
  everFailed: boolean;
  isDiscarded: boolean;
}

/** A device, with a record of what its person did on it. */
export class Phone extends Device {
  readonly written: Written[] = [];
  onScreen?: { chatId: string; leave: Promise<() => void> };

  constructor(
    readonly person: Person,
    readonly wire: FaultyWire,
  ) {
    super(wire, person.witness.serverUrl, `test:${person.witness.me.email}`);
  }

  /** Starts the app if it was killed, and signs in if it shows Sign-in. */
  async wake() {
    const before = this.account;
    if (this.status === 'starting') await this.engine.start();
    if (this.status === 'signedOut' && !this.person.isDeleted) await this.engine.signIn();
    if (this.account === before) return;
    this.onScreen = undefined;
    this.account.outbox.store.subscribe((items) => {
      for (const entry of this.written) {
        entry.everFailed ||= items[entry.messageId]?.state === 'failed';
      }
    });
  }

  /** Notes what `write` adds to the outbox. */
  async note(chatId: string, write: () => unknown) {
    const known = new Set(this.unsent(chatId).map(({ messageId }) => messageId));
    const stopNoting = this.account.outbox.store.subscribe(() => {
      const { messageId } = this.unsent(chatId).at(-1) ?? {};
      if (!messageId || known.has(messageId)) return;
      this.written.push({ messageId, chatId, everFailed: false, isDiscarded: false });
      stopNoting();
    });
    try {
      await write();
    } finally {
      stopNoting();
    }
  }
}

/** Four new people, their six devices, and a group of three of them. */
export class World {
  readonly phones: Phone[] = [];
  readonly people: Person[] = [];
  readonly groupIds: string[] = [];
  readonly unfinished = new Set<Promise<unknown>>();

  async populate(serverUrls: string[]) {
    for (const [name, devices] of Object.entries(DEVICES_OF)) {
      const person = { witness: await signUp(serverUrls[0]!, name), isDeleted: false };
      this.people.push(person);
      for (let count = 0; count < devices; count += 1) {
        const urls = this.phones.length % 2 ? serverUrls.toReversed() : serverUrls;
        this.phones.push(new Phone(person, new FaultyWire(urls)));
      }
    }
    const [founder, ...others] = this.people.map(({ witness }) => witness);
    this.groupIds.push(await founder!.createGroup('Trip', others.slice(0, 2)));
    await Promise.all(this.phones.map((phone) => phone.wake()));
  }

  othersThan(person: Person) {
    return this.people.filter((other) => other !== person).map(({ witness }) => witness.uid);
  }

  /** Every chat that the person could name, as by a link, whether or not they are in it. */
  chatIdsFor(person: Person) {
    const direct = this.othersThan(person).map((uid) => directChatId(person.witness.uid, uid));
    return [...this.groupIds, ...direct];
  }

  newGroupId() {
    this.groupIds.push(randomUUID());
    return this.groupIds.at(-1)!;
  }

  async end() {
    await Promise.all(this.phones.map(({ engine }) => engine.stop()));
  }
}
