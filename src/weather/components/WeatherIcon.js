import { Icon } from '../../ui/Icon.js';
import { getConditionIcon } from '../conditionIcons.js';

export function WeatherIcon({ code, size = 22, color }) {
  const { icon, iconColor } = getConditionIcon(code);

  return <Icon name={icon} size={size} color={color ?? iconColor} />;
}
