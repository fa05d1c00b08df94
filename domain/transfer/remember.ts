/** A collection repeats a few hundred names thousands of times: this works each one out once. */
export function remembering<Inputs extends unknown[], Result>(
  work: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const results = new Map<string, Result>();
  return (...inputs) => {
    const key = inputs.join('\n');
    const result = results.get(key) ?? work(...inputs);
    results.set(key, result);
    return result;
  };
}
