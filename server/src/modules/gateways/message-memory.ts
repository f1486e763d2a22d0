/** The header of a masked WebSocket frame with a payload under 64 KB. */
const MAX_HEADER_BYTES = 8;

/**
 * Frees a handled message's bytes, unless they share their buffer with other data. `ws` leaves each
 * message reachable until the next major garbage collection, and once 64 MB of buffers wait for one,
 * V8 runs it on the main thread: a pause of half a second, every 20 s at 10,000 frames a second.
 */
export function releaseMessageMemory({ buffer, byteOffset, byteLength }: Buffer): void {
  const isOnlyContent =
    byteOffset <= MAX_HEADER_BYTES && byteOffset + byteLength === buffer.byteLength;
  // Detaches the buffer. `ArrayBuffer.prototype.transfer` needs Node 21.
  if (isOnlyContent && byteLength > 0) structuredClone(null, { transfer: [buffer as ArrayBuffer] });
}
