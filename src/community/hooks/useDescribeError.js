import { useTranslation } from 'react-i18next';

/** Returns a function that explains a failed request, by the server's `reason` if it gave one. */
export function useDescribeError() {
  const { t } = useTranslation();
  return ({ code, details, isConnectionError }) => {
    const cause = isConnectionError ? 'noConnection' : code;
    return t([
      `community.errors.${details?.reason}`,
      `community.errors.${cause}`,
      'community.errors.unknown',
    ]);
  };
}
