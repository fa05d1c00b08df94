export function useTurnCount(): number {
  return 0;
}
