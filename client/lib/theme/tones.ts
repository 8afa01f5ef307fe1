import type palette from './palette.json';

export type Colours = typeof palette.light;

// Spelled out, because Tailwind only builds the classes that it finds.
export const TONES = {
  primary: {
    text: 'text-primary',
    tint: 'bg-primary-tint',
    solid: 'bg-primary',
  },
  accent: { text: 'text-accent', tint: 'bg-accent-tint', solid: 'bg-accent' },
  good: { text: 'text-good', tint: 'bg-good-tint', solid: 'bg-good' },
  warn: { text: 'text-warn', tint: 'bg-warn-tint', solid: 'bg-warn' },
  bad: { text: 'text-bad', tint: 'bg-bad-tint', solid: 'bg-bad' },
  blue: { text: 'text-blue', tint: 'bg-blue-tint', solid: 'bg-blue' },
  violet: { text: 'text-violet', tint: 'bg-violet-tint', solid: 'bg-violet' },
  teal: { text: 'text-teal', tint: 'bg-teal-tint', solid: 'bg-teal' },
  muted: { text: 'text-muted', tint: 'bg-sunken', solid: 'bg-muted' },
} as const;

export type Tone = keyof typeof TONES;

export const INKS = {
  ink: 'text-ink',
  'on-header': 'text-on-header',
  'on-header-muted': 'text-on-header-muted',
  'on-primary': 'text-on-primary',
} as const;

export type TextColour = Tone | keyof typeof INKS;

export const textClass = (colour: TextColour) =>
  colour in INKS
    ? INKS[colour as keyof typeof INKS]
    : TONES[colour as Tone].text;

export const PRESSABLE = 'active:opacity-70 web:hover:opacity-90';
