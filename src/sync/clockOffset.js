import { setClockOffset } from '../repositories/syncState';

/** Differences below this are network jitter, and are not worth a write. */
const OFFSET_TOLERANCE_MS = 1000;

/** Sends a request whose response has `serverTime`, and measures the clock offset. */
export const measureClockOffset = async (sendRequest) => {
  const sentAtMs = Date.now();
  const response = await sendRequest();
  const receivedAtMs = Date.now();

  // The server read its clock between the two local readings, which bounds the offset.
  const serverMs = Date.parse(response.serverTime);
  return { response, offsetRange: { min: serverMs - receivedAtMs, max: serverMs - sentAtMs } };
};

/**
 * Keeps the stored offset while a measurement agrees with it, so that a slow response, such as
 * one that arrives after the app was suspended, cannot distort a correct clock.
 */
export const updateClockOffset = async (transaction, { min, max }) => {
  const { clockOffsetMs } = transaction;
  const isPlausible =
    clockOffsetMs >= min - OFFSET_TOLERANCE_MS && clockOffsetMs <= max + OFFSET_TOLERANCE_MS;

  if (!isPlausible) await setClockOffset(transaction, Math.round((min + max) / 2));
};
