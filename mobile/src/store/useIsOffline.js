import { useSelector } from 'react-redux';
import { selectIsOffline } from './connectionSlice';

export const useIsOffline = () => useSelector(selectIsOffline);
