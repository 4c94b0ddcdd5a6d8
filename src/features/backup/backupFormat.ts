import type { Dataset } from '../database/tables';

export const BACKUP_FORMAT = 'covertrail-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type Backup = { createdAt: string; data: Dataset };

const escapeCodeUnit = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * Returns ASCII-only JSON. Accents therefore survive an editor or mail client that assumes a
 * legacy encoding, and the string's length equals the file's size in bytes.
 */
export const serializeBackup = (backup: Backup): string =>
  JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }).replace(
    /[\u0080-\uffff]/g,
    escapeCodeUnit,
  );
