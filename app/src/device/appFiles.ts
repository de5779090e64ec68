/** A phone has the app's files already. */
export async function keepAppFiles(): Promise<void> {}
