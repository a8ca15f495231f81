import { hash, randomInt } from 'node:crypto';

export function sha256(text: string): string {
  return hash('sha256', text);
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
