import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { colors } from './theme.js';

/** A decorative Material Design icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = colors.text, style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
