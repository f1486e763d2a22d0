/** Exists while a backup is being written, and stays when that is interrupted. */
export const INCOMPLETE_MARKER_NAME = 'backup-incomplete.json';
/** Exists in a finished backup until a server has started on it. */
export const COMPLETE_MARKER_NAME = 'backup.json';
