/** A reason not to start, as one line that names the cause and says what to do. */
export class StartError extends Error {}
