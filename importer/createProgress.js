import cliProgress from 'cli-progress';

/** Returns a progress bar on standard error. It draws nothing when that is not a terminal. */
export function createProgress() {
  const bar = new cliProgress.SingleBar(
    { format: '{label} {bar} {percentage}% ({value}/{total})', clearOnComplete: true },
    cliProgress.Presets.shades_classic,
  );
  return {
    start: (label, totalCount) => bar.start(totalCount, 0, { label }),
    update: (doneCount) => bar.update(doneCount),
    stop: () => bar.stop(),
  };
}
