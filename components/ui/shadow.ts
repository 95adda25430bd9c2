import type { ViewStyle } from 'react-native';

export const restingShadow: ViewStyle = { boxShadow: '0 2px 8px rgba(74, 55, 30, 0.08)' };

/** For what floats over the map or the page. */
export const floatingShadow: ViewStyle = { boxShadow: '0 3px 12px rgba(74, 55, 30, 0.22)' };
