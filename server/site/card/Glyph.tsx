import type { VNode } from 'preact';

export function Glyph({ path, size, color }: { path: string; size: number; color: string }): VNode {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={{ flexShrink: 0 }}>
      <path d={path} fill={color} />
    </svg>
  );
}
