/**
 * An expected failure of a download. `failure` is `connection`, `server`, `corrupt`, `write`,
 * `datasetChanged`, or a member of STORAGE_LIMITS.
 */
export class DownloadError extends Error {
  name = 'DownloadError';

  constructor(failure, message, options) {
    super(message, options);
    this.failure = failure;
  }
}
