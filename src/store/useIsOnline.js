import { useSelector } from 'react-redux';
import { selectIsOnline } from './connectivitySlice.js';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
