/** Every test ends by checking that a screen reader could announce each control it has left open. */
import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function wordsIn(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(wordsIn).join('');
}

function isUnspoken(node: ReactTestInstance): boolean {
  if (typeof node.type !== 'string') return false;
  const { onClick, role, accessibilityRole, accessibilityLabel } = node.props;
  const hasLabel = Boolean(accessibilityLabel ?? node.props['aria-label']);

  if (/TextInput|Switch/.test(node.type)) return !hasLabel;
  if (!onClick) return false;
  return !(role ?? accessibilityRole) || !(hasLabel || wordsIn(node));
}

export function findUnspokenControls(): string[] {
  return screen.UNSAFE_root.findAll(isUnspoken).map(
    (node) => `${String(node.type)}: ${wordsIn(node)}`,
  );
}
