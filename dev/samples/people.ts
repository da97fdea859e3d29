import type { Portrait } from './portrait';

export interface SamplePerson {
  email: string;
  displayName: string;
  username: string;
  bio: string;
  portrait: Portrait;
}

export const samplePeople = {
  maya: {
    email: 'maya.okafor@example.com',
    displayName: 'Maya Okafor',
    username: 'maya',
    bio: 'Landscape architect. Will stop for any interesting tree.',
    portrait: { style: 'curls', hair: '#231815', skin: '#8D5A3B', top: '#0F766E', wall: '#FCD34D' },
  },
  theo: {
    email: 'theo.lindqvist@example.com',
    displayName: 'Theo Lindqvist',
    username: 'theo',
    bio: 'Bread, bikes and very early trains.',
    portrait: { style: 'beard', hair: '#B4622D', skin: '#F5CBA7', top: '#1E3A5F', wall: '#A5D8F3' },
  },
  priya: {
    email: 'priya.raman@example.com',
    displayName: 'Priya Raman',
    username: 'priya',
    bio: 'On night shifts this month, so replies come at odd hours.',
    portrait: { style: 'long', hair: '#1F1720', skin: '#C58B5E', top: '#BE185D', wall: '#FBCFE8' },
  },
  kenji: {
    email: 'kenji.mori@example.com',
    displayName: 'Kenji Mori',
    username: 'kenji',
    bio: 'Translator. Staff of one cat.',
    portrait: {
      style: 'glasses',
      hair: '#1C1F26',
      skin: '#EDC39A',
      top: '#C2410C',
      wall: '#BBE5C3',
    },
  },
  robin: {
    email: 'robin.hale@example.com',
    displayName: 'Robin Hale',
    username: 'robin',
    bio: 'Always around. Say hello and I will write back.',
    portrait: { style: 'bun', hair: '#5B3A29', skin: '#F2C1A0', top: '#4338CA', wall: '#DDD6FE' },
  },
} satisfies Record<string, SamplePerson>;

export type SampleName = keyof typeof samplePeople;
