import { useSelector } from 'react-redux';
import { selectUser } from './sessionSlice';

/** The signed-in user, or null for a guest. */
export const useMe = () => useSelector(selectUser);
