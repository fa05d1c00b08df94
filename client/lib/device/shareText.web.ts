export async function openShareSheet(text: string): Promise<boolean> {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    // Most desktop browsers have no share sheet. One that has reports its closing as an abort.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}
