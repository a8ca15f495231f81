/** A reason not to start, whose message tells the operator what to do. */
export class StartFailure extends Error {}
