/** A mistake that the developer can put right from the message alone, so it prints no stack. */
export class LaunchError extends Error {}
