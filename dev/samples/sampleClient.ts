import { randomUUID } from 'node:crypto';
import {
  Refusal,
  timing,
  type ClientEvents,
  type Me,
  type SendPayload,
  type ServerEvents,
  type SignInReply,
  type UploadReply,
} from '@linnet/protocol';
import axios, { type AxiosInstance } from 'axios';
import sharp from 'sharp';
import { io, type Socket } from 'socket.io-client';
import type { SamplePerson } from './people';
import { drawPortrait } from './portrait';

/** A sample person's device. It has no more access than any other. */
export interface SampleClient {
  me: Me;
  http: AxiosInstance;
  socket: Socket<ServerEvents, ClientEvents>;
}

export async function uploadDrawing(http: AxiosInstance, svg: string): Promise<string> {
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  return (await http.post<UploadReply>('/media', body)).data.url;
}

async function setUpProfile(http: AxiosInstance, person: SamplePerson): Promise<Me> {
  const { username, displayName, bio, portrait } = person;
  const photoUrl = await uploadDrawing(http, drawPortrait(portrait));
  return (await http.put<Me>('/me', { username, displayName, bio, photoUrl })).data;
}

function connect(serverUrl: string, token: string): Promise<SampleClient['socket']> {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ackTimeout: timing.requestTimeout,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export async function signInAs(person: SamplePerson, serverUrl: string): Promise<SampleClient> {
  const http = axios.create({ baseURL: serverUrl, proxy: false, timeout: timing.requestTimeout });
  const { data } = await http.post<SignInReply>('/auth/google', {
    idToken: `test:${person.email}`,
  });
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  const me = data.user.username === null ? await setUpProfile(http, person) : data.user;
  return { me, http, socket: await connect(serverUrl, data.token) };
}

export async function send(
  { socket }: SampleClient,
  message: Omit<SendPayload, 'id' | 'clientAt'>,
): Promise<{ id: string; serverAt: number }> {
  const id = randomUUID();
  const answer = await socket.emitWithAck('message:send', { ...message, id, clientAt: Date.now() });
  if ('error' in answer) throw new Refusal(answer.code, answer.error);
  return { id, serverAt: answer.serverAt };
}
