import { useWindowDimensions } from 'react-native';
import { DESK_WIDTH } from '../config/theme';

export const useIsDesk = (): boolean => useWindowDimensions().width >= DESK_WIDTH;
