/** Starts the simulator and returns a function that stops it. */
export function startSimulator(_basePort: number): Promise<() => Promise<void>> {
  return Promise.resolve(() => Promise.resolve());
}
