// Both limits keep an archive within the plain zip format, without ZIP64.
export const MAX_ENTRY_COUNT = 65_000;
export const MAX_ARCHIVE_BYTES = 3.5 * 1024 ** 3;
