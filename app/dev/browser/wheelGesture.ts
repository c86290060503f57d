/** Wheel events closer together than this belong to one gesture. */
const PAUSE_MS = 160;
const TURNING_DISTANCE = 20;

/**
 * Reads wheel events, and gives 1 or -1 once per gesture and 0 otherwise. A trackpad keeps sending
 * ever weaker events after the fingers lift, so a new gesture also shows as a sudden rise.
 */
export function createWheelReader(): (event: { deltaY: number; timeStamp: number }) => number {
  let last = { deltaY: 0, timeStamp: -Infinity };
  let gesture = { distance: 0, strongest: 0, turned: false };

  return ({ deltaY, timeStamp }) => {
    const [force, lastForce] = [Math.abs(deltaY), Math.abs(last.deltaY)];
    const pushedAgain = lastForce < gesture.strongest / 4 && force > 2 * lastForce + 8;
    if (timeStamp - last.timeStamp > PAUSE_MS || deltaY * last.deltaY < 0 || pushedAgain) {
      gesture = { distance: 0, strongest: 0, turned: false };
    }

    last = { deltaY, timeStamp };
    gesture.distance += force;
    gesture.strongest = Math.max(gesture.strongest, force);
    if (gesture.turned || gesture.distance < TURNING_DISTANCE) return 0;

    gesture.turned = true;
    return Math.sign(deltaY);
  };
}
