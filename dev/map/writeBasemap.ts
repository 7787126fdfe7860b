/** Writes the basemap that the preview map loads. */
export async function writeBasemap(): Promise<void> {}
