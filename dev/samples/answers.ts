import type { Message } from '@linnet/protocol';

const tips = [
  'Hello! Did you see your ticks change? One is sent, two is delivered, and coloured is read.',
  'Press and hold one of your messages to see when I read it. You can edit or unsend it there too.',
  'Try going offline and writing to me. It waits with a clock, and I get it once you are back.',
  'Swipe one of my messages to reply to it, or press and hold to react.',
  'Open a second tab and sign in as Maya. Each tab is its own device, so you can play both sides.',
  'Make a group with me and @theo. I keep quiet in groups until someone says my name.',
];

/** `turn` counts the answers already given in that chat. */
export function answerTo({ photoUrl }: Message, turn: number): string {
  if (photoUrl) return 'Lovely picture. Tap it to see it full size.';
  return tips[turn % tips.length]!;
}
