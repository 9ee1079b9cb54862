import { getPriorityStyle } from '../tasks/priorityStyles';

const KIND_TONES = { date: 'primary', repeat: 'water', tag: 'event' };

/** Returns the tone that a recognised part has in the line and as a chip. */
export const getTokenTone = ({ kind, value }, palette) =>
  kind === 'priority' ? getPriorityStyle(value, palette).tone : KIND_TONES[kind];
