import { round } from '@gym-station/core/numbers';

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalise = (word) => word[0].toUpperCase() + word.slice(1);

export const formatCm = (cm) => `${cm.toFixed(1)} cm`;

export const formatKg = (kg) => `${round(kg, 1)} kg`;

export function formatMinutes(durationMs) {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
