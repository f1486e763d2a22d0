/** A masked WebSocket frame with at least 126 payload bytes has a header of at least 8. */
const MIN_PAYLOAD_BYTES = 126;
const MIN_HEADER_BYTES = 8;

/**
 * Frees a handled message's bytes, unless they share their buffer with other data. `ws` leaves each
 * message reachable until the next major garbage collection, and once 64 MB of buffers wait for one,
 * V8 runs it on the main thread: a pause of half a second, every 20 s at 10,000 frames a second.
 */
export function releaseMessageMemory({ buffer, byteOffset, byteLength }: Buffer): void {
  if (byteLength < MIN_PAYLOAD_BYTES || byteOffset > MIN_HEADER_BYTES) return;
  if (byteOffset + byteLength < buffer.byteLength) return;
  // Detaches the buffer. `ArrayBuffer.prototype.transfer` needs Node 21.
  structuredClone(null, { transfer: [buffer as ArrayBuffer] });
}
