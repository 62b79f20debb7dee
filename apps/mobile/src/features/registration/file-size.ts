const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Rounds up, so that a file just over the limit does not appear to be at it. */
export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}
