import { encodeSubmissionTrack, MAX_TRACK_LENGTH } from '@embellie/domain/community/submissions';
import { assertGpxSize, GpxError, parseGpx } from '@embellie/domain/gpx';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext.js';

/** Reads a GPX file of the user's choice into the Formik field `track`. */
export function useTrackImport() {
  const { picker, errorReporter } = useServices();
  const { setValues } = useFormikContext();
  const [isReading, setIsReading] = useState(false);
  const [failureReason, setFailureReason] = useState(null);

  async function readTrack(file) {
    assertGpxSize(file.size);
    const { name, segments } = parseGpx(await file.readBytes());
    const track = encodeSubmissionTrack(segments);
    if (track.length > MAX_TRACK_LENGTH) {
      const message = `The track has ${track.length} characters; the limit is ${MAX_TRACK_LENGTH}.`;
      throw new GpxError('tooLarge', message);
    }
    const { lat, lon } = segments[0][0];
    setValues((values) => ({ ...values, track, lat, lon, name: values.name || (name ?? '') }));
  }

  async function importTrack() {
    setFailureReason(null);
    setIsReading(true);
    try {
      const file = await picker.chooseFile();
      if (file) await readTrack(file);
    } catch (error) {
      if (!(error instanceof GpxError)) errorReporter.report(error);
      setFailureReason(error.reason ?? 'unreadable');
    }
    setIsReading(false);
  }

  return { importTrack, isReading, failureReason };
}
