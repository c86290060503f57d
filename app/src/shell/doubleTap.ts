/** When a tap brings another button under the finger, a second tap this soon is not meant for it. */
export const DOUBLE_TAP_MS = 350;
