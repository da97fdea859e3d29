import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { SampleName } from './people';
import { samplePhotos } from './photos';

export interface SampleLine {
  /** Without one, the line comes a minute after the one before. */
  at?: Date;
  by: SampleName;
  text: string;
  photo?: string;
  /** How many lines back the quoted one is. */
  quotes?: number;
  editedTo?: string;
  reactions?: Partial<Record<SampleName, string>>;
}

export interface SampleChat {
  /** A group is created by the first. */
  members: [SampleName, SampleName, ...SampleName[]];
  group?: { title: string; photo?: string };
  start: Date;
  lines: SampleLine[];
  /** How many of the last lines each has yet to read. */
  unread?: Partial<Record<SampleName, number>>;
}

const daysAgo = (days: number, hours: number, minutes: number): Date =>
  set(subDays(new Date(), days), { hours, minutes });
const minutesAgo = (minutes: number): Date => subMinutes(new Date(), minutes);

const { lake, cabin, loaf, cat } = samplePhotos;

export const sampleChats: SampleChat[] = [
  {
    members: ['maya', 'theo', 'priya', 'kenji'],
    group: { title: 'Lake weekend', photo: lake },
    start: daysAgo(3, 19, 2),
    lines: [
      { by: 'maya', text: 'We have said “we should go back” for two years. I am booking it.' },
      { by: 'priya', text: 'YES. I have the last weekend of the month off' },
      { by: 'kenji', text: 'In, as long as nobody makes me swim', reactions: { theo: '😂' } },
      {
        at: daysAgo(1, 12, 40),
        by: 'maya',
        text: 'Ours from Friday to Sunday',
        photo: cabin,
        reactions: { theo: '❤️', priya: '❤️', kenji: '👍' },
      },
      { by: 'theo', text: 'There is a train at 7:15', editedTo: 'There is a train at 7:50' },
      { by: 'priya', text: 'In the morning?? Theo.', quotes: 1, reactions: { maya: '😂' } },
      { at: minutesAgo(26), by: 'maya', text: 'Who can bring what? I have coffee and firewood' },
      { by: 'kenji', text: 'Curry for the first night, and the good card game' },
      { by: 'theo', text: 'Bread, obviously', quotes: 2 },
    ],
    unread: { maya: 2, priya: 3 },
  },
  {
    members: ['theo', 'maya'],
    start: daysAgo(2, 8, 14),
    lines: [
      { by: 'theo', text: 'Do you still have my bike pump?' },
      { by: 'maya', text: 'I prefer to think of it as our bike pump' },
      { by: 'maya', text: 'I will drop it round this week', reactions: { theo: '👍' } },
      { at: minutesAgo(95), by: 'theo', text: 'Attempt eleven', photo: loaf },
      { by: 'maya', text: 'That is a proper loaf! What did you change?', quotes: 1 },
      { by: 'theo', text: 'Forgot it in the fridge for two days' },
      { by: 'maya', text: 'Half of it for one pump. Final offer', reactions: { theo: '😂' } },
    ],
  },
  {
    members: ['priya', 'maya'],
    start: daysAgo(1, 17, 31),
    lines: [
      { by: 'priya', text: 'How did the pitch go?' },
      { by: 'maya', text: 'We got it! The whole riverside park', reactions: { priya: '❤️' } },
      { by: 'maya', text: 'They are even keeping the old willows' },
      { by: 'priya', text: 'I knew it. Dinner is on me when these nights are over' },
      { at: minutesAgo(8), by: 'priya', text: 'Thursday at 7? The dumpling place 🥟' },
    ],
    unread: { maya: 1 },
  },
  {
    members: ['maya', 'kenji'],
    start: daysAgo(1, 10, 5),
    lines: [
      { by: 'maya', text: 'How is chapter nine coming along?' },
      { by: 'kenji', text: 'I need both of those books', photo: cat, reactions: { maya: '😂' } },
      { by: 'maya', text: 'Tell your editor that Miso said no' },
    ],
    unread: { kenji: 1 },
  },
  {
    members: ['kenji', 'maya', 'priya', 'robin', 'theo'],
    group: { title: 'Slow readers' },
    start: daysAgo(5, 20, 10),
    lines: [
      { by: 'kenji', text: 'Next up is Middlemarch. It is only 880 pages' },
      { by: 'priya', text: '“Only”', reactions: { maya: '😂', robin: '😂' } },
      { at: daysAgo(2, 21, 3), by: 'robin', text: 'Chapter 5. Dorothea, please do not do this' },
      { by: 'kenji', text: 'Oh, she is going to', quotes: 1 },
    ],
  },
  {
    members: ['robin', 'maya'],
    start: daysAgo(6, 7, 48),
    lines: [
      { by: 'robin', text: 'Worth the five o’clock alarm', photo: lake, reactions: { maya: '😮' } },
      { by: 'maya', text: 'That settles it. I am getting the others to go back' },
      { by: 'robin', text: 'Take the north path, it is much quieter' },
    ],
  },
  {
    members: ['theo', 'priya'],
    start: daysAgo(4, 13, 20),
    lines: [
      { by: 'theo', text: 'Any ideas for Maya’s birthday?' },
      { by: 'priya', text: 'She keeps visiting a fig tree at the garden centre' },
      { by: 'theo', text: 'A tree it is. I will bring the cargo bike', reactions: { priya: '👍' } },
    ],
  },
];
