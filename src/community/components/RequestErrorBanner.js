import { Banner } from '../../ui/Banner.js';
import { useDescribeError } from '../hooks/useDescribeError.js';

/** Explains a failed request. It renders nothing without an `error`. */
export function RequestErrorBanner({ error }) {
  const describeError = useDescribeError();
  if (!error) return null;
  return (
    <Banner role="alert" tone="danger" icon="alert-circle-outline" message={describeError(error)} />
  );
}
