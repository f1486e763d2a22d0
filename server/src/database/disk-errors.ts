const DISK_ERROR_CODE = /^(SQLITE_(FULL|IOERR|READONLY)|ENOSPC|EDQUOT|EFBIG|EROFS)/;

/** Whether the disk is full, read-only or failing, so that the same request can succeed later. */
export function isDiskError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && DISK_ERROR_CODE.test(String(error.code));
}
